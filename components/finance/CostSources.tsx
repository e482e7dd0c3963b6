import Big from 'big.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/common/AmountRow';
import { Card, ListCard } from '@/components/common/Card';
import { RowsCard } from '@/components/common/RowsCard';
import { useAccount } from '@/hooks/useAccount';
import { formatAmount } from '@/lib/numbers';
import { formatProcess } from '@/lib/processes';
import { formatPieces, formatQuantity, joinDetails } from '@/lib/units';
import { type CostSourcesRead } from '@/services/generated';

import { CostItemRow } from './CostItemRow';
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
