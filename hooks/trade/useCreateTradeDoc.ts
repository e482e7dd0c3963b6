import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCreateRecord } from '@/hooks/useCreateRecord';
import { showSnackbar } from '@/services/feedback';
import { createTradeDoc, type InvoiceCreate, type PackingListCreate } from '@/services/generated';

/** Creates a document and replaces the form with it. `onQueued` runs instead when it was queued offline. */
export function useCreateTradeDoc(onQueued: () => void): (body: InvoiceCreate | PackingListCreate) => Promise<void> {
  const { t } = useTranslation();
  const create = useCreateRecord(createTradeDoc);
  return async (body) => {
    const { record } = await create({ body });
    showSnackbar(record ? t('tradeDocs.created', { docNo: record.docNo }) : t('sync.queued'));
    if (record) router.replace(`/trade-docs/${record.id}`);
    else onQueued();
  };
}
