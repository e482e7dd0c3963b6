import Big from 'big.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/common/AmountRow';
import { Card, ListCard } from '@/components/common/Card';
import { HeadlineFigure } from '@/components/common/HeadlineFigure';
import { DetailRow } from '@/components/common/ListRow';
import { MetricRow } from '@/components/common/Metrics';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { ScrollContent } from '@/components/common/ScrollContent';
import { PendingRecords } from '@/components/sync/PendingRecords';
import { useAccount } from '@/hooks/useAccount';
import { formatDate, formatFullDate } from '@/lib/dates';
import { formatExchangeRate } from '@/lib/exchange-rates';
import { calculateSharePct } from '@/lib/figures';
import { formatAmount, formatMoney } from '@/lib/numbers';
import { joinDetails } from '@/lib/units';
import type { AllocationRead, LedgerEntryRead } from '@/services/generated';

import { isPaymentKind } from './entry-kinds';
import { EntryStatusTag } from './EntryStatusTag';
import { ExchangeGainRow } from './ExchangeGainRow';

export function EntryDetail({ entry }: { entry: LedgerEntryRead }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      {entry.voidedAt && (
        <Notice
          tone="warning"
          icon="cancel"
          title={t('ledger.voidedOn', { date: formatDate(entry.voidedAt) })}
          message={entry.voidReason}
        />
      )}
      <AmountCard entry={entry} />
      <PendingRecords operations={['createLedgerEntry']} referencedId={entry.id} />
      {entry.writtenOffDate && (
        <Notice
          tone="warning"
          icon="eraser"
          title={t('ledger.writtenOff', {
            amount: formatMoney(entry.writtenOffAmount, entry.currency),
            date: formatDate(entry.writtenOffDate),
          })}
          message={entry.writeOffReason}
        />
      )}
      <DetailsCard entry={entry} />
      {entry.deposits.length > 0 && (
        <ListCard title={t('ledger.deposits')}>
          {entry.deposits.map(({ orderId, purchaseOrderId, documentNo, amount }) => (
            <AmountRow
              key={documentNo}
              title={documentNo}
              amount={formatMoney(amount, entry.currency)}
              onPress={() => router.push(orderId ? `/orders/${orderId}` : `/purchase-orders/${purchaseOrderId}`)}
            />
          ))}
        </ListCard>
      )}
      {entry.allocations.length > 0 && (
        <ListCard title={t('ledger.settledBy')}>
          {entry.allocations.map((allocation) => (
            <AllocationRow key={allocation.id} allocation={allocation} currency={entry.currency} />
          ))}
        </ListCard>
      )}
    </ScrollContent>
  );
}

function AmountCard({ entry }: { entry: LedgerEntryRead }) {
  const { t } = useTranslation();
  const { currency, settledAmount, openAmount } = entry;
  const isPayment = isPaymentKind(entry.kind);
  const settledLabel = t(isPayment ? 'ledger.allocatedAmount' : 'ledger.settledAmount');
  const hasProgress = Big(settledAmount).plus(openAmount).gt(0);
  return (
    <Card>
      <HeadlineFigure
        label={t(`ledger.kinds.${entry.kind}`)}
        value={entry.amount}
        currency={currency}
        accessory={<EntryStatusTag entry={entry} />}
      />
      {hasProgress && (
        <>
          <ProgressBar
            label={settledLabel}
            color="success"
            percent={calculateSharePct(settledAmount, Big(entry.amount).plus(entry.bankCharge)).toNumber()}
          />
          <MetricRow
            metrics={[
              { label: settledLabel, value: formatAmount(settledAmount, currency) },
              {
                label: t(isPayment ? 'ledger.unallocated' : 'ledger.openAmount'),
                value: formatAmount(openAmount, currency),
                color: entry.status === 'overdue' ? 'danger' : undefined,
              },
            ]}
          />
        </>
      )}
    </Card>
  );
}

function DetailsCard({ entry }: { entry: LedgerEntryRead }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const isIncoming = entry.kind === 'receivable' || entry.kind === 'cash_in';
  const isCustomer = entry.category === 'refund' ? !isIncoming : isIncoming;
  return (
    <Card>
      <DetailRow
        label={t(isCustomer ? 'finance.customer' : 'finance.supplier')}
        value={entry.partyName}
        onPress={() => router.push(`/parties/${entry.partyId}`)}
      />
      <DetailRow
        label={t('finance.order')}
        value={entry.orderNo}
        onPress={() => router.push(`/orders/${entry.orderId}`)}
      />
      <DetailRow
        label={t('finance.purchaseOrder')}
        value={entry.poNo}
        onPress={() => router.push(`/purchase-orders/${entry.purchaseOrderId}`)}
      />
      <DetailRow
        label={t('ledger.shipment')}
        value={entry.shipmentNo}
        onPress={() => router.push(`/shipments/${entry.shipmentId}`)}
      />
      <DetailRow
        label={t('ledger.source')}
        value={entry.costItemId && t('costs.sheet')}
        onPress={() => router.push(`/finance/costs/${entry.orderId}`)}
      />
      <DetailRow
        label={t('ledger.source')}
        value={entry.payrollRunId && t('payroll.title')}
        onPress={() => router.push(`/finance/payroll/${entry.payrollRunId}`)}
      />
      <DetailRow label={t('finance.category')} value={entry.category && t(`ledger.categories.${entry.category}`)} />
      <DetailRow label={t('common.date')} value={formatFullDate(entry.date)} />
      {!isPaymentKind(entry.kind) && <DetailRow label={t('ledger.dueDate')} value={formatFullDate(entry.dueDate)} />}
      {Big(entry.bankCharge).gt(0) && (
        <DetailRow label={t('ledger.bankCharge')} value={formatMoney(entry.bankCharge, entry.currency)} />
      )}
      {entry.currency !== baseCurrency && (
        <>
          <DetailRow label={t('common.exchangeRate')} value={formatExchangeRate(entry.exchangeRate)} />
          <DetailRow
            label={t('ledger.baseAmount', { currency: baseCurrency })}
            value={formatMoney(entry.baseAmount, baseCurrency)}
          />
        </>
      )}
      <ExchangeGainRow gain={entry.exchangeGain} />
      <DetailRow label={t('common.notes')} value={entry.note} />
      <DetailRow label={t('ledger.enteredBy')} value={entry.createdByName} />
    </Card>
  );
}

function AllocationRow({ allocation, currency }: { allocation: AllocationRead; currency: string }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const gain = Big(allocation.exchangeGain);
  const gainText =
    !gain.eq(0) &&
    t(gain.lt(0) ? 'ledger.lossAmount' : 'ledger.gainAmount', { amount: formatMoney(gain.abs(), baseCurrency) });
  return (
    <AmountRow
      title={allocation.entryNo}
      subtitle={joinDetails(t(`ledger.kinds.${allocation.kind}`), formatDate(allocation.date))}
      amount={formatMoney(allocation.amount, currency)}
      isVoided={allocation.voidedAt !== null}
      detail={allocation.voidedAt ? t('finance.voided') : gainText}
      onPress={() => router.push(`/finance/entries/${allocation.entryId}`)}
    />
  );
}
