import { useRef } from 'react';

import { generateRecordId } from '@/lib/ids';
import { isNetworkError, UnconfirmedCreateError } from '@/services/api-errors';
import { type CreateResult, findQueuedOperation, submitRecord } from '@/services/sync/submit';
import { useConnectivityStore } from '@/stores/connectivity';

export type { CreateResult };

interface CreateOptions {
  body: { id?: string };
  path?: { id: string };
}

function isTimeout(error: unknown): boolean {
  return isNetworkError(error) && (error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT');
}

/**
 * The path of every create. It adds one client id to the body of `request` and repeats that id until the server
 * accepts the record, so a retry never creates a duplicate.
 *
 * If `request` is one of `QUEUED_OPERATIONS`, the record is queued when the server cannot be reached. A timeout
 * first offers a retry, and queues the record only if the retry gets no answer either.
 */
export function useCreateRecord<Options extends CreateOptions, Created>(
  request: (options: Options) => Promise<{ data: Created | undefined }>,
): (options: Options) => Promise<CreateResult<Created>> {
  const attempt = useRef<{ id: string; isUnconfirmed: boolean } | null>(null);

  return async (options) => {
    const { id, isUnconfirmed } = (attempt.current ??= { id: generateRecordId(), isUnconfirmed: false });
    const body = { ...options.body, id };
    const operation = findQueuedOperation(request);
    const send = async () => (await request({ ...options, body })).data;
    const wasOnline = useConnectivityStore.getState().isOnline;
    try {
      const result = operation
        ? await submitRecord({
            request: { id, operation, parentId: options.path?.id, body },
            send,
            isResend: isUnconfirmed,
            shouldQueue: (error) => isUnconfirmed || !isTimeout(error),
          })
        : { id, record: await send() };
      attempt.current = null;
      return result;
    } catch (error) {
      if (!isNetworkError(error) || !(wasOnline || isUnconfirmed)) throw error;
      attempt.current = { id, isUnconfirmed: true };
      throw new UnconfirmedCreateError(error.message, { cause: error });
    }
  };
}
