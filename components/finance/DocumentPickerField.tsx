import { t } from 'i18next';

import type { RecordSource } from '@/components/common/RecordSheet';
import { type RecordFieldProps, RecordPickerField } from '@/components/form/RecordPickerField';
import {
  type FinanceDocument,
  useOrderDocument,
  useOrderDocuments,
  usePurchaseOrderDocument,
  usePurchaseOrderDocuments,
} from '@/hooks/finance/useDocuments';
import { formatMoney } from '@/lib/numbers';
import { joinDetails } from '@/lib/units';

type DocumentType = 'order' | 'purchaseOrder';

export function getDocumentSource(type: DocumentType, partyId: string | undefined): RecordSource<FinanceDocument> {
  const useDocuments = type === 'order' ? useOrderDocuments : usePurchaseOrderDocuments;
  return {
    useRecords: (search) => useDocuments(search, partyId),
    describeRecord: ({ number, styleNo, partyName, totalAmount, currency }) => ({
      label: joinDetails(number, styleNo),
      description: joinDetails(partyName, totalAmount && formatMoney(totalAmount, currency)),
    }),
    emptyMessage: partyId && t('ledger.noDocuments'),
  };
}

interface DocumentPickerFieldProps extends RecordFieldProps<FinanceDocument> {
  type: DocumentType;
  /** Limits the list to one party's documents, unless it is `''`. */
  partyId?: string;
}

export function DocumentPickerField({ type, partyId, ...props }: DocumentPickerFieldProps) {
  const order = useOrderDocument(type === 'order' ? props.value : '').data;
  const purchaseOrder = usePurchaseOrderDocument(type === 'purchaseOrder' ? props.value : '').data;
  return (
    <RecordPickerField {...props} {...getDocumentSource(type, partyId || undefined)} record={order ?? purchaseOrder} />
  );
}
