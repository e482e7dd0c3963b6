import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, CardLink, ListCard } from '@/components/common/Card';
import { QueryView } from '@/components/common/QueryView';
import { Text } from '@/components/common/Text';
import { PendingRecords } from '@/components/sync/PendingRecords';
import { usePurchaseOrderEntries } from '@/hooks/finance/useLedger';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/numbers';
import { joinDetails } from '@/lib/units';
import type { PurchaseOrderRead } from '@/services/generated';

import { AmountRow } from './AmountRow';
import { EntryStatusTag } from './EntryRow';

/** The payables and payments of a placed purchase order, for the roles that read the ledger. */
export function PurchaseOrderLedgerCard({ purchaseOrder: { id, status } }: { purchaseOrder: PurchaseOrderRead }) {
  const { t } = useTranslation();
  const query = usePurchaseOrderEntries(id);
  const title = t('ledger.purchaseOrderEntries');
  const paymentLink = status !== 'cancelled' && (
    <CardLink
      label={t('ledger.payable.pay')}
      onPress={() => router.push(`/finance/payments/new?kind=cash_out&purchaseOrderId=${id}`)}
    />
  );
  return (
    <>
      <QueryView query={query} isInline>
        {({ items }) =>
          items.length === 0 ? (
            <Card title={title} accessory={paymentLink}>
              <Text variant="secondary">{t('ledger.noPurchaseOrderEntries')}</Text>
            </Card>
          ) : (
            <ListCard title={title} accessory={paymentLink}>
              {items.map((entry) => (
                <AmountRow
                  key={entry.id}
                  title={entry.entryNo}
                  subtitle={joinDetails(t(`ledger.kinds.${entry.kind}`), formatDate(entry.date))}
                  amount={formatMoney(entry.amount, entry.currency)}
                  isVoided={entry.status === 'voided'}
                  detail={<EntryStatusTag entry={entry} />}
                  onPress={() => router.push(`/finance/entries/${entry.id}`)}
                />
              ))}
            </ListCard>
          )
        }
      </QueryView>
      <PendingRecords operations={['createLedgerEntry']} referencedId={id} />
    </>
  );
}
