import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/common/ActionMenu';

export function NewEntryMenu() {
  const { t } = useTranslation();
  return (
    <ActionMenu
      icon="plus-circle-outline"
      label={t('finance.add')}
      title={t('finance.add')}
      actions={[
        {
          icon: 'cash-plus',
          label: t('ledger.kinds.cash_in'),
          description: t('payments.cash_in.hint'),
          onPress: () => router.push('/finance/payments/new?kind=cash_in'),
        },
        {
          icon: 'cash-minus',
          label: t('ledger.kinds.cash_out'),
          description: t('payments.cash_out.hint'),
          onPress: () => router.push('/finance/payments/new?kind=cash_out'),
        },
        {
          icon: 'tray-arrow-down',
          label: t('ledger.receivable.add'),
          description: t('ledger.receivable.addHint'),
          onPress: () => router.push('/finance/entries/new?kind=receivable'),
        },
        {
          icon: 'tray-arrow-up',
          label: t('ledger.payable.add'),
          description: t('ledger.payable.addHint'),
          onPress: () => router.push('/finance/entries/new?kind=payable'),
        },
        {
          icon: 'calculator-variant-outline',
          label: t('costs.add'),
          description: t('costs.addHint'),
          onPress: () => router.push('/finance/costs/new'),
        },
      ]}
    />
  );
}
