import { useRef } from 'react';

import { generateRecordId } from '@/lib/ids';
import { isNetworkError, UnconfirmedCreateError } from '@/services/api-errors';
import { useConnectivityStore } from '@/stores/connectivity';

export interface CreateResult<Created> {
  id: string;
  /** Undefined when the record was queued instead of sent. */
  record: Created | undefined;
}

/**
 * The path of every create. It adds one client id to the body of `request` and repeats that id until the server
 * accepts the record, so a retry never creates a duplicate.
 */
export function useCreateRecord<Options extends { body: { id?: string } }, Created>(
  request: (options: Options) => Promise<{ data: Created | undefined }>,
): (options: Options) => Promise<CreateResult<Created>> {
  const pendingId = useRef<string | null>(null);

  return async (options) => {
    const id = (pendingId.current ??= generateRecordId());
    const wasOnline = useConnectivityStore.getState().isOnline;
    try {
      const response = await request({ ...options, body: { ...options.body, id } });
      pendingId.current = null;
      return { id, record: response.data };
    } catch (error) {
      if (wasOnline && isNetworkError(error)) throw new UnconfirmedCreateError(error.message, { cause: error });
      throw error;
    }
  };
}
