import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { RoleGate } from '@/components/common/StateViews';
import { OrderChoiceScreen } from '@/components/orders/OrderChoiceScreen';
import { InvoiceForm } from '@/components/trade/InvoiceForm';
import { useCreateTradeDoc } from '@/components/trade/useCreateTradeDoc';
import { useInvoiceDraft } from '@/hooks/trade/useTradeDocs';
import { countPieces } from '@/lib/packing';
import type { InvoiceDraft } from '@/services/generated';

export default function NewInvoiceScreen() {
  const { t } = useTranslation();
  const { orderId, shipmentId } = useLocalSearchParams<{ orderId?: string; shipmentId?: string }>();
  return (
    <RoleGate roles={['sales', 'finance']} title={t('tradeDocs.newInvoice')}>
      {orderId ? (
        <NewInvoiceForm orderId={orderId} shipmentId={shipmentId || undefined} />
      ) : (
        <OrderChoiceScreen title={t('tradeDocs.newInvoice')} prompt={t('tradeDocs.chooseOrder')} />
      )}
    </RoleGate>
  );
}

function NewInvoiceForm({ orderId, shipmentId }: { orderId: string; shipmentId?: string }) {
  const { t } = useTranslation();
  const create = useCreateTradeDoc();

  function describeSource(draft: InvoiceDraft): string {
    if (shipmentId) return t('tradeDocs.prefilledFromShipment');
    return t(countPieces(draft.lines) > 0 ? 'tradeDocs.prefilledFromOrder' : 'tradeDocs.fullyInvoiced');
  }

  return (
    <QueryScreen title={t('tradeDocs.newInvoice')} query={useInvoiceDraft(orderId, shipmentId)}>
      {(draft) => (
        <InvoiceForm
          title={t('tradeDocs.newInvoice')}
          draft={draft}
          hint={describeSource(draft)}
          onSubmit={(fields) => create({ ...fields, type: 'invoice', orderId, shipmentId })}
        />
      )}
    </QueryScreen>
  );
}
