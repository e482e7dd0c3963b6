import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/common/AmountRow';
import { IconTile } from '@/components/common/Icon';
import { formatDate } from '@/lib/dates';
import { formatAmount } from '@/lib/numbers';
import { joinDetails } from '@/lib/units';
import type { CashBookRow as Payment } from '@/services/generated';

import { getEntryTitle } from './entry-title';

export function CashBookRow({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const isIncoming = payment.kind === 'cash_in';
  const isVoided = payment.status === 'voided';
  return (
    <AmountRow
      leading={
        <IconTile
          name={isIncoming ? 'arrow-bottom-left' : 'arrow-top-right'}
          tone={isIncoming && !isVoided ? 'success' : 'neutral'}
          size={32}
        />
      }
      title={getEntryTitle(payment)}
      subtitle={joinDetails(
        formatDate(payment.date),
        payment.orderNo ?? payment.poNo ?? (payment.note || payment.entryNo),
        payment.category === 'refund' && t('ledger.refund'),
        payment.status === 'open' && t('ledger.unallocated'),
      )}
      amount={`${isIncoming ? '+' : '−'}${formatAmount(payment.amount, payment.currency)}`}
      amountColor={isIncoming ? 'success' : undefined}
      isVoided={isVoided}
      detail={isVoided ? t('finance.voided') : formatAmount(payment.balance, payment.currency)}
      onPress={() => router.push(`/finance/entries/${payment.id}`)}
    />
  );
}
