/** Hands a record that was added from a picker back to that picker, across the screen of its form. */
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import type { MaterialRead, PartyRead, SampleRead } from '@/services/generated';

interface CreatedRecords {
  party: PartyRead;
  material: MaterialRead;
  sample: SampleRead;
}
type RecordKind = keyof CreatedRecords;
type PickerRequests = { [Kind in RecordKind]?: (record: CreatedRecords[Kind]) => void };

const pendingRequests: PickerRequests = {};

/** Opens the form at `route`, which passes the record that it creates to `onCreate`. */
export function requestNewRecord<Kind extends RecordKind>(kind: Kind, route: string, onCreate: PickerRequests[Kind]) {
  pendingRequests[kind] = onCreate;
  router.push(route);
}

/** The callback of the picker that opened this form, or undefined if no picker did. */
export function usePickerRequest<Kind extends RecordKind>(kind: Kind): PickerRequests[Kind] {
  const [onCreate] = useState<PickerRequests[Kind]>(() => pendingRequests[kind]);
  useEffect(() => {
    pendingRequests[kind] = undefined;
  }, [kind]);
  return onCreate;
}
