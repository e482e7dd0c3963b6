import { act, renderHook } from '@testing-library/react-native';

import { useCreateRecord } from '@/hooks/useCreateRecord';
import { DeviceServicesContext } from '@/hooks/useDeviceServices';
import { requireAccountScope } from '@/services/account-scope';
import { buildQueuedRecord, enqueueRecords, type RecordRequest } from '@/services/sync/queue';

import { api, device, setOnline } from './render';

export const PHOTO = { uri: 'file:///cache/photo.jpg', name: 'photo.jpg', type: 'image/jpeg' };
export const LONGEST_RETRY_DELAY_MS = 60_000;

export function buildTaskRequest(title: string) {
  return { body: { title, assigneeId: 'user-2', dueDate: '2030-03-15' } };
}

/** Mounts `useCreateRecord(request)` as a form would. */
export function openForm(request: (options: never) => Promise<{ data: unknown }>) {
  const untypedRequest = request as (options: { body: object }) => Promise<{ data: unknown }>;
  const { result, unmount } = renderHook(() => useCreateRecord(untypedRequest), {
    wrapper: ({ children }) => <DeviceServicesContext value={device}>{children}</DeviceServicesContext>,
  });
  return { create: result.current, close: unmount };
}

/** With fake timers, lets the queue run until it is empty or waits for a timer or a response. */
export function flushQueue() {
  return jest.advanceTimersByTimeAsync(0);
}

export function setConnection(isOnline: boolean) {
  api.isReachable = isOnline;
  device.connectivity.setOnline(isOnline);
}

/** Disconnects a rendered app and queues `requests`. */
export async function queueOffline(...requests: RecordRequest[]) {
  await setOnline(false);
  for (const request of requests) await act(() => enqueueRecords(requireAccountScope(), [buildQueuedRecord(request)]));
}
