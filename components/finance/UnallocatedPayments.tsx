import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/common/AmountRow';
import { ListCard } from '@/components/common/Card';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/numbers';
import type { LedgerEntryRow } from '@/services/generated';

export function UnallocatedPayments({ payments }: { payments: LedgerEntryRow[] }) {
  const { t } = useTranslation();
  return (
    <ListCard title={t('ledger.unallocatedPayments')}>
      {payments.map((payment) => (
        <AmountRow
          key={payment.id}
          title={payment.entryNo}
          subtitle={payment.orderNo ?? payment.poNo}
          detail={formatDate(payment.date)}
          amount={formatMoney(payment.openAmount, payment.currency)}
          onPress={() => router.push(`/finance/entries/${payment.id}`)}
        />
      ))}
    </ListCard>
  );
}
