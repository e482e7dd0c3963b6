import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import type { InvoiceRead, PackingListRead } from '@/services/generated';

import { MismatchNotice } from './MismatchNotice';

/** Says why `document` cannot be sent, if it cannot. */
export function TradeDocNotice({ document }: { document: InvoiceRead | PackingListRead }) {
  const { t } = useTranslation();
  const { type, voidedAt, voidReason, mismatch } = document;
  if (voidedAt) return <Notice tone="warning" icon="cancel" title={t('tradeDocs.voided')} message={voidReason} />;
  if (!mismatch) return null;
  const title =
    type === 'invoice'
      ? t('tradeDocs.differsFromPackingList', { docNo: mismatch.packingList.docNo })
      : t('tradeDocs.differsFromInvoice', { docNo: mismatch.invoice.docNo });
  return <MismatchNotice title={title} cells={mismatch.cells} />;
}
