import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { QueryView } from '@/components/common/QueryView';
import { LetterOfCreditRow } from '@/components/letters-of-credit/LetterOfCreditCard';
import { PendingRecords } from '@/components/sync/PendingRecords';
import { useLetterOfCreditList } from '@/hooks/letters-of-credit/useLettersOfCredit';
import { useInvoiceDraftPrefetch, useOrderTradeDocs } from '@/hooks/trade/useTradeDocs';
import { useHasRole } from '@/hooks/useAccount';
import { listUnpackedInvoices } from '@/lib/packing';
import type { OrderRead } from '@/services/generated';

import { TradeDocRow } from './TradeDocRow';

/** The invoices, packing lists and letters of credit of `order`. Renders nothing for roles that cannot read them. */
export function OrderDocumentsCard({ order }: { order: OrderRead }) {
  if (!useHasRole('sales', 'finance')) return null;
  return (
    <>
      <OrderDocuments order={order} />
      <PendingRecords operations={['createTradeDoc', 'createLetterOfCredit']} referencedId={order.id} />
    </>
  );
}

function OrderDocuments({ order }: { order: OrderRead }) {
  const { t } = useTranslation();
  const documentQuery = useOrderTradeDocs(order.id);
  const creditQuery = useLetterOfCreditList({ orderId: order.id });
  const isWritable = order.stage !== 'closed' && order.stage !== 'cancelled';
  const canInvoice = isWritable && order.stage !== 'draft' && order.stage !== 'pending_approval';
  const canRecordCredit = useHasRole('finance') && isWritable && order.paymentMethod === 'lc';
  useInvoiceDraftPrefetch(order.id, canInvoice);
  return (
    <QueryView query={creditQuery} isInline>
      {(credits) => (
        <QueryView query={documentQuery} isInline>
          {(documents) => (
            <ListCard title={t('tradeDocs.documents')}>
              {credits.map((credit) => (
                <LetterOfCreditRow key={credit.id} credit={credit} />
              ))}
              {documents.map((document) => (
                <TradeDocRow key={document.id} document={document} />
              ))}
              <ListRow
                icon="file-eye-outline"
                title={t('printouts.proforma')}
                onPress={() => router.push(`/orders/${order.id}/proforma`)}
              />
              {isWritable &&
                listUnpackedInvoices(documents).map(({ id, docNo }) => (
                  <AddRow
                    key={id}
                    label={t('tradeDocs.packingListFor', { docNo })}
                    route={`/trade-docs/new-packing-list?invoiceId=${id}`}
                  />
                ))}
              {canInvoice && (
                <AddRow
                  label={t('tradeDocs.newInvoice')}
                  hint={documents.length === 0 ? t('tradeDocs.noDocuments') : undefined}
                  route={`/trade-docs/new-invoice?orderId=${order.id}`}
                />
              )}
              {canRecordCredit && (
                <AddRow label={t('credits.add')} route={`/letters-of-credit/new?orderId=${order.id}`} />
              )}
            </ListCard>
          )}
        </QueryView>
      )}
    </QueryView>
  );
}

function AddRow({ label, hint, route }: { label: string; hint?: string; route: string }) {
  return (
    <ListRow
      icon="plus"
      color="brandText"
      title={label}
      subtitle={hint}
      hasChevron={false}
      onPress={() => router.push(route)}
    />
  );
}
