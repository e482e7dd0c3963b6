import { useTranslation } from 'react-i18next';

import { finishCreate } from '@/components/form/finish-save';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { createTradeDoc, type InvoiceCreate, type PackingListCreate } from '@/services/generated';

/** Creates a document and replaces the form with it. */
export function useCreateTradeDoc(): (body: InvoiceCreate | PackingListCreate) => Promise<void> {
  const { t } = useTranslation();
  const create = useCreateRecord(createTradeDoc);
  return async (body) => {
    const { record } = await create({ body });
    finishCreate(record && `/trade-docs/${record.id}`, t('tradeDocs.created', { docNo: record?.docNo }));
  };
}
