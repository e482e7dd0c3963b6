import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/common/ActionMenu';
import { AmountRow } from '@/components/common/AmountRow';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import { useAccount } from '@/hooks/useAccount';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDate } from '@/lib/dates';
import { formatAmount, formatMoney } from '@/lib/numbers';
import { joinDetails } from '@/lib/units';
import { showSnackbar } from '@/services/feedback';
import { type CostItemRead, voidCostItem } from '@/services/generated';

/** A cost item, with the menu that opens its payable or voids it. */
export function CostItemRow({ item }: { item: CostItemRead }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const menu = useDisclosure();
  const voidSheet = useDisclosure();
  const title = t(`costs.categories.${item.category}`);
  const canVoid = item.allowedActions.includes('void');
  const foreignAmount = item.currency !== baseCurrency && formatMoney(item.amount, item.currency);
  return (
    <>
      <AmountRow
        title={title}
        subtitle={joinDetails(formatDate(item.date), item.supplierName, item.voidReason ?? item.note)}
        amount={formatAmount(item.baseAmount, baseCurrency)}
        isVoided={item.voidedAt !== null}
        detail={item.voidedAt ? t('finance.voided') : foreignAmount}
        onPress={canVoid || item.payableId ? menu.open : undefined}
      />
      <ActionSheet
        {...menu}
        title={joinDetails(title, formatMoney(item.amount, item.currency))}
        actions={[
          item.payableId !== null && {
            icon: 'tray-arrow-up',
            label: t('costs.openPayable'),
            onPress: () => router.push(`/finance/entries/${item.payableId}`),
          },
          canVoid && { icon: 'cancel', label: t('finance.void'), isDestructive: true, onPress: voidSheet.open },
        ]}
      />
      <ReasonSheet
        {...voidSheet}
        title={t('costs.voidTitle')}
        message={t('costs.voidMessage')}
        submitLabel={t('finance.void')}
        onSubmit={async (reason) => {
          await voidCostItem({ path: { id: item.id }, body: { reason } });
          showSnackbar(t('finance.voided'));
        }}
      />
    </>
  );
}
