import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { goBack } from '@/components/common/Screen';
import { PackingListForm } from '@/components/trade/PackingListForm';
import { useCreateTradeDoc } from '@/hooks/trade/useCreateTradeDoc';
import { useInvoice } from '@/hooks/trade/useTradeRecords';

export default function NewPackingListScreen() {
  const { t } = useTranslation();
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  const create = useCreateTradeDoc(goBack);
  return (
    <QueryScreen title={t('packing.newTitle')} query={useInvoice(invoiceId)}>
      {(invoice) => (
        <PackingListForm
          title={t('packing.newTitle')}
          invoice={invoice}
          onSubmit={(fields) => create({ ...fields, type: 'packing_list', orderId: invoice.orderId, invoiceId })}
        />
      )}
    </QueryScreen>
  );
}
