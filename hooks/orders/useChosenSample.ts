import { useSample } from '@/hooks/samples/useSamples';
import { useRecordOrOfflineCopy } from '@/hooks/useOfflineRecords';
import type { SampleSummary } from '@/services/generated';

/** The sample that a form names, from the server or the offline copy. */
export function useChosenSample(id: string): SampleSummary | undefined {
  return useRecordOrOfflineCopy('samples', id, useSample(id).data);
}
