import { useEffect, useState } from 'react';

import { ONLINE_ONLY_OPERATIONS, type Operation, QUEUED_OPERATIONS } from '@/lib/queued-operations';
import { translateError } from '@/services/api-errors';
import type { LocalFile } from '@/services/device/file-store';
import { showSnackbar } from '@/services/feedback';
import * as api from '@/services/generated';
import { type CreateResult, RecordSubmitter } from '@/services/sync/submit';

import { useDeviceServices } from './useDeviceServices';

export type { CreateResult };

interface CreateOptions {
  body: { id?: string };
  path?: { id: string };
}

function getOperation(request: { name: string }): Operation {
  const operation = [...QUEUED_OPERATIONS, ...ONLINE_ONLY_OPERATIONS].find((name) => api[name] === request);
  if (!operation) throw new Error(`${request.name} is not listed in lib/queued-operations.ts`);
  return operation;
}

/**
 * The path of every create; docs/offline.md lists the outcomes. It adds a client id to the body of `request`.
 * `photoFiles` are the photos of a new sample.
 */
export function useCreateRecord<Options extends CreateOptions, Created>(
  request: (options: Options) => Promise<{ data: Created | undefined }>,
): (options: Options, photoFiles?: readonly LocalFile[]) => Promise<CreateResult<Created>> {
  const device = useDeviceServices();
  const [submitter] = useState(() => new RecordSubmitter(device));
  const operation = getOperation(request);

  useEffect(() => {
    submitter.openForm();
    return () => void submitter.closeForm().catch((error: unknown) => showSnackbar(translateError(error)));
  }, [submitter]);

  return ({ body, path }, photoFiles = []) =>
    submitter.submit({ operation, parentId: path?.id, body }, photoFiles) as Promise<CreateResult<Created>>;
}
