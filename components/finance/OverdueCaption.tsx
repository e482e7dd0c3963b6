import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common/Text';
import { formatAmount } from '@/lib/numbers';

export function OverdueCaption({ amount, currency }: { amount: string; currency: string }) {
  const { t } = useTranslation();
  if (Big(amount).eq(0)) return null;
  return (
    <Text variant="caption" weight="medium" color="danger" align="right" tabular>
      {t('ledger.overdueAmount', { amount: formatAmount(amount, currency) })}
    </Text>
  );
}
