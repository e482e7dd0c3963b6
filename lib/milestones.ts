import { t } from 'i18next';

import type { MilestoneCode, MilestoneRead } from '@/services/generated';

import type { Tone } from './tokens';

/** The finished steps that stay visible above the first open one. */
const VISIBLE_FINISHED_COUNT = 2;
const MIN_COLLAPSED_COUNT = 2;
const FABRIC_CODES: MilestoneCode[] = ['materials_ordered', 'fabric_received'];
const AUTOMATIC_CODES = [
  'order_confirmed',
  'deposit_received',
  'materials_ordered',
  'fabric_received',
  'cutting_started',
  'sewing_started',
  'packing_completed',
  'shipped',
  'balance_received',
] as const;

export function getStepName({ code, name }: { code: MilestoneCode; name: string }): string {
  return t(`followUp.steps.${code}`, { stepName: name });
}

export function describeDueDays(dueInDays: number): { label: string; tone: Tone } {
  if (dueInDays < 0) return { label: t('followUp.daysLate', { count: -dueInDays }), tone: 'danger' };
  if (dueInDays === 0) return { label: t('followUp.dueToday'), tone: 'warning' };
  return { label: t('followUp.dueIn', { count: dueInDays }), tone: 'neutral' };
}

export function isDue({ dueInDays }: MilestoneRead): boolean {
  return dueInDays !== null && dueInDays <= 0;
}

/** Says which records complete or completed `milestone`. Null when a user has to complete it, or did. */
export function describeAutomation(milestone: MilestoneRead, hasFabric: boolean): string | null {
  const code = AUTOMATIC_CODES.find((candidate) => candidate === milestone.code);
  if (!code || milestone.hasManualStatus || milestone.status === 'skipped') return null;
  if (FABRIC_CODES.includes(code) && !hasFabric) return null;
  return t(milestone.status === 'open' ? `followUp.completesWith.${code}` : `followUp.completedFrom.${code}`);
}

/** Returns how many finished steps at the start of a timeline are folded into one row. */
export function countCollapsibleSteps(milestones: MilestoneRead[]): number {
  const firstOpenIndex = milestones.findIndex(({ status }) => status === 'open');
  const count = firstOpenIndex - VISIBLE_FINISHED_COUNT;
  return count >= MIN_COLLAPSED_COUNT ? count : 0;
}

/** Returns the open step with the earliest planned date that is not overdue. */
export function findUpcomingStep(milestones: MilestoneRead[]): MilestoneRead | undefined {
  const upcomingSteps = milestones.filter(({ dueInDays }) => dueInDays !== null && dueInDays >= 0);
  return upcomingSteps.sort((first, second) => first.plannedDate.localeCompare(second.plannedDate))[0];
}
