import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { QueryScreen } from '@/components/common/QueryView';
import { goBack, Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { RoleGate } from '@/components/common/StateViews';
import { OrderPickerField } from '@/components/orders/OrderPickerField';
import { InvoiceForm } from '@/components/trade/InvoiceForm';
import { useCreateTradeDoc } from '@/hooks/trade/useCreateTradeDoc';
import { useInvoiceDraft } from '@/hooks/trade/useTradeRecords';
import { countPieces } from '@/lib/packing';
import type { InvoiceDraft, OrderStage } from '@/services/generated';

const INVOICEABLE_STAGES: OrderStage[] = ['confirmed', 'in_production', 'shipped'];

export default function NewInvoiceScreen() {
  const { t } = useTranslation();
  const { orderId, shipmentId } = useLocalSearchParams<{ orderId?: string; shipmentId?: string }>();
  return (
    <RoleGate roles={['sales', 'finance']} title={t('tradeDocs.newInvoice')}>
      {orderId ? <NewInvoiceForm orderId={orderId} shipmentId={shipmentId || undefined} /> : <OrderChoice />}
    </RoleGate>
  );
}

function OrderChoice() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tradeDocs.newInvoice')}>
      <ScrollContent>
        <Card title={t('tradeDocs.chooseOrder')}>
          <OrderPickerField
            label={t('tradeDocs.order')}
            hint={t('tradeDocs.emptyMessage')}
            stages={INVOICEABLE_STAGES}
            value=""
            onChange={(orderId) => router.setParams({ orderId })}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

function NewInvoiceForm({ orderId, shipmentId }: { orderId: string; shipmentId?: string }) {
  const { t } = useTranslation();
  const create = useCreateTradeDoc(goBack);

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
