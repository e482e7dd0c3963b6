import Big from 'big.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/common/ActionMenu';
import { AmountRow } from '@/components/common/AmountRow';
import { Card, ListCard } from '@/components/common/Card';
import { RowsCard } from '@/components/common/RowsCard';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import { useAccount } from '@/hooks/useAccount';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDate } from '@/lib/dates';
import { formatAmount, formatMoney } from '@/lib/numbers';
import { formatProcess } from '@/lib/processes';
import { formatPieces, formatQuantity, joinDetails } from '@/lib/units';
import { showSnackbar } from '@/services/feedback';
import { type CostItemRead, type CostSourcesRead, voidCostItem } from '@/services/generated';

import { ExchangeGainRow } from './ExchangeGainRow';

/** The rows behind each total of a cost sheet, one card per total. */
export function CostSources({ orderId, sources }: { orderId: string; sources: CostSourcesRead }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  return (
    <>
      <RowsCard title={t('costs.material')} emptyMessage={t('costs.noMaterial')}>
        {sources.materials.map((row) => (
          <AmountRow
            key={row.materialId}
            title={row.name}
            subtitle={joinDetails(row.code, formatQuantity(row.qty, row.unit))}
            amount={formatAmount(row.amount, baseCurrency)}
            onPress={() => router.push(`/stock/${row.materialId}`)}
          />
        ))}
      </RowsCard>
      <RowsCard title={t('costs.labour')} emptyMessage={t('costs.noLabour')}>
        {sources.labour.map((row) => (
          <AmountRow
            key={`${row.workerId}:${row.process}`}
            title={row.workerName}
            subtitle={joinDetails(formatProcess(row.process), formatPieces(row.pieces))}
            amount={formatAmount(row.amount, baseCurrency)}
            onPress={() => router.push(`/production?orderId=${orderId}&workerId=${row.workerId}`)}
          />
        ))}
      </RowsCard>
      <RowsCard title={t('costs.other')} emptyMessage={t('costs.noItems')}>
        {sources.costItems.map((item) => (
          <CostItemRow key={item.id} item={item} />
        ))}
      </RowsCard>
      {sources.writeOffs.length > 0 && (
        <ListCard title={t('costs.writeOffs')}>
          {sources.writeOffs.map((row) => (
            <AmountRow
              key={row.entryId}
              title={row.entryNo}
              subtitle={row.reason}
              amount={formatAmount(row.amount, baseCurrency)}
              onPress={() => router.push(`/finance/entries/${row.entryId}`)}
            />
          ))}
        </ListCard>
      )}
      {!Big(sources.exchangeGain).eq(0) && (
        <Card title={t('costs.exchangeNote')}>
          <ExchangeGainRow gain={sources.exchangeGain} />
        </Card>
      )}
    </>
  );
}

function CostItemRow({ item }: { item: CostItemRead }) {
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
