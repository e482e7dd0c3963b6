import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { QueryScreen } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { EmptyListView } from '@/components/common/StateViews';
import { PackingListForm } from '@/components/trade/PackingListForm';
import { TradeDocRow } from '@/components/trade/TradeDocRow';
import { useCreateTradeDoc } from '@/components/trade/useCreateTradeDoc';
import { useInvoice, useOrderTradeDocs } from '@/hooks/trade/useTradeDocs';
import { listUnpackedInvoices } from '@/lib/packing';
import type { TradeDocSummary } from '@/services/generated';

/** Takes `invoiceId`, or `orderId` to choose one of that order's invoices. */
export default function NewPackingListScreen() {
  const { invoiceId, orderId } = useLocalSearchParams<{ invoiceId?: string; orderId: string }>();
  return invoiceId ? <NewPackingListForm invoiceId={invoiceId} /> : <OrderInvoices orderId={orderId} />;
}

function OrderInvoices({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('packing.newTitle')} query={useOrderTradeDocs(orderId)}>
      {(documents) => <InvoiceChoice orderId={orderId} invoices={listUnpackedInvoices(documents)} />}
    </QueryScreen>
  );
}

function InvoiceChoice({ orderId, invoices }: { orderId: string; invoices: TradeDocSummary[] }) {
  const { t } = useTranslation();
  // Held in state, so that a refresh of the documents cannot remove a form that is being edited.
  const [invoiceId, setInvoiceId] = useState(invoices.length === 1 ? invoices[0]?.id : undefined);
  if (invoiceId) return <NewPackingListForm invoiceId={invoiceId} />;
  return (
    <Screen title={t('packing.newTitle')}>
      <ScrollContent>
        {invoices.length > 0 ? (
          <ListCard title={t('tradeDocs.chooseInvoice')}>
            {invoices.map((invoice) => (
              <TradeDocRow key={invoice.id} document={invoice} onPress={() => setInvoiceId(invoice.id)} />
            ))}
          </ListCard>
        ) : (
          <EmptyListView
            icon="file-document-outline"
            title={t('tradeDocs.nothingToPack')}
            message={t('tradeDocs.nothingToPackMessage')}
            action={{
              label: t('tradeDocs.newInvoice'),
              onPress: () => router.replace(`/trade-docs/new-invoice?orderId=${orderId}`),
            }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

function NewPackingListForm({ invoiceId }: { invoiceId: string }) {
  const { t } = useTranslation();
  const create = useCreateTradeDoc();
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
