import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { PagedList } from '@/components/common/PagedList';
import { QueryScreen } from '@/components/common/QueryView';
import { goBack, Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { RoleGate } from '@/components/common/StateViews';
import { getOrderSource } from '@/components/orders/OrderPickerField';
import { InvoiceForm } from '@/components/trade/InvoiceForm';
import { useCreateTradeDoc } from '@/hooks/trade/useCreateTradeDoc';
import { useInvoiceDraft } from '@/hooks/trade/useTradeRecords';
import { useSearch } from '@/hooks/useSearch';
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
  const search = useSearch();
  const { useRecords, describeRecord, emptyMessage } = getOrderSource({ stages: INVOICEABLE_STAGES });
  return (
    <Screen title={t('tradeDocs.newInvoice')} header={<SearchField search={search} />}>
      <PagedList
        query={useRecords(search.term)}
        layout="rows"
        header={<SectionLabel label={t('tradeDocs.chooseOrder')} />}
        renderItem={(order) => {
          const { label, description, leading } = describeRecord(order);
          return (
            <ListRow
              title={label}
              subtitle={description}
              leading={leading}
              onPress={() => router.setParams({ orderId: order.id })}
            />
          );
        }}
        onClearFilters={search.term !== '' && (() => search.setText(''))}
        empty={{ icon: 'clipboard-text-outline', title: t('common.nothingToChoose'), message: emptyMessage }}
      />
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
