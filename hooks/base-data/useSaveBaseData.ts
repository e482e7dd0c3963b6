import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type CreateResult, useCreateRecord } from '@/hooks/useCreateRecord';
import { showSnackbar } from '@/services/feedback';

interface BaseDataRequests<Fields, Created> {
  create: (options: { body: Fields & { id?: string } }) => Promise<{ data: Created | undefined }>;
  update: (options: { path: { id: string }; body: Fields & { version: number } }) => Promise<unknown>;
}

/** Returns a function that updates `record`, or creates one when there is none, and then calls `onSaved`. */
export function useSaveBaseData<Fields extends object, Created = unknown>(
  record: { id: string; version: number } | undefined,
  { create, update }: BaseDataRequests<Fields, Created>,
  onSaved: () => void,
  onCreate?: (result: CreateResult<Created>) => void,
): (fields: Fields) => Promise<void> {
  const { t } = useTranslation();
  const createRecord = useCreateRecord(create);
  // The record as the form opened: a refresh must not advance the version under the user's edits.
  const [original] = useState(record);
  return async (fields) => {
    if (original) {
      await update({ path: { id: original.id }, body: { ...fields, version: original.version } });
      showSnackbar(t('common.saved'));
    } else {
      const result = await createRecord({ body: fields });
      onCreate?.(result);
      showSnackbar(t(result.record ? 'common.saved' : 'sync.queued'));
    }
    onSaved();
  };
}
