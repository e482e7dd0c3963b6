import { t } from 'i18next';

export const FINAL_PROCESS = 'packing';
export const STANDARD_PROCESSES = ['cutting', 'sewing', 'washing', 'pressing', FINAL_PROCESS] as const;

/** Translates a standard process; a process that the company typed stays as typed. */
export function formatProcess(process: string): string {
  const standardProcess = STANDARD_PROCESSES.find((candidate) => candidate === process);
  return standardProcess ? t(`processes.${standardProcess}`) : process;
}

export function getProcessQty(processes: readonly { process: string; qty: number }[], process: string): number {
  return processes.find((candidate) => candidate.process === process)?.qty ?? 0;
}
