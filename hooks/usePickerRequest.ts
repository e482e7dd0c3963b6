/** Hands a record that was added from a picker back to that picker, across the screen of its form. */
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import type { OfflineRecords, OfflineResource } from '@/services/offline-records';
import { getQueuedRecords } from '@/services/sync/queue';
import { listQueuedItems } from '@/services/sync/queued-items';

import type { CreateResult } from './useCreateRecord';

type Resource = 'parties' | 'materials' | 'samples';
type PickerRequests = { [Name in Resource]?: (record: OfflineRecords[Name]) => void };

const pendingRequests: PickerRequests = {};

/** Returns a function that passes a created record, or the picker item of a queued one, to `onCreate`. */
export function buildResultHandler<Name extends OfflineResource>(
  resource: Name,
  onCreate: (record: OfflineRecords[Name]) => void,
): (result: CreateResult<OfflineRecords[Name]>) => void {
  return ({ id, record }) => {
    const item = record ?? listQueuedItems(resource, getQueuedRecords()).find((queuedItem) => queuedItem.id === id);
    if (item) onCreate(item);
  };
}

/** Opens the form at `route`, which passes the record that it creates to `onCreate`. */
export function requestNewRecord<Name extends Resource>(resource: Name, route: string, onCreate: PickerRequests[Name]) {
  pendingRequests[resource] = onCreate;
  router.push(route);
}

/** Returns a function that selects a created or queued record in the picker that opened this form, if one did. */
export function usePickerRequest<Name extends Resource>(
  resource: Name,
): ((result: CreateResult<OfflineRecords[Name]>) => void) | undefined {
  const [onCreate] = useState<PickerRequests[Name]>(() => pendingRequests[resource]);
  useEffect(() => {
    pendingRequests[resource] = undefined;
  }, [resource]);
  return onCreate && buildResultHandler(resource, onCreate);
}
