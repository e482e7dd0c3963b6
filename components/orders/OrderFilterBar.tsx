import { useTranslation } from 'react-i18next';

import { getPartySource } from '@/components/base-data/record-sources';
import { Chip, ChipBar } from '@/components/common/Chip';
import { FilterChip } from '@/components/common/FilterChip';
import { RecordFilterChip } from '@/components/common/RecordFilterChip';
import { useParty } from '@/hooks/base-data/useBaseData';
import { useAccount, useHasRole } from '@/hooks/useAccount';
import { FILTER_STAGES, type OrderFilters, type StageFilter } from '@/lib/order-filters';

import { ShipDateChip } from './ShipDateChip';

interface OrderFilterBarProps {
  filters: OrderFilters;
  stage: StageFilter;
  onChange: (changes: OrderFilters) => void;
}

export function OrderFilterBar({ filters, stage, onChange }: OrderFilterBarProps) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const canOwnOrders = useHasRole('sales');
  const customer = useParty(filters.customerId ?? '').data;
  const stageOptions = [
    { value: 'open' as const, label: t('orderList.openStages'), description: t('orderList.openStagesHint') },
    ...FILTER_STAGES.map((value) => ({ value, label: t(`orderStages.${value}`) })),
  ];
  return (
    <ChipBar>
      <FilterChip
        label={t('orderList.stage')}
        options={stageOptions}
        value={stage === 'all' ? null : stage}
        onChange={(value) => onChange({ stage: value ?? 'all', sort: undefined })}
      />
      <Chip
        label={t('orderList.atRisk')}
        isSelected={filters.atRisk === 'true'}
        onPress={() => onChange({ atRisk: filters.atRisk ? undefined : 'true' })}
      />
      <RecordFilterChip
        label={t('orderList.customer')}
        source={getPartySource('customer')}
        value={filters.customerId ? { id: filters.customerId, name: customer?.name ?? t('orderList.customer') } : null}
        onChange={(party) => onChange({ customerId: party?.id, stage })}
      />
      <ShipDateChip range={filters} onChange={onChange} />
      {canOwnOrders && (
        <Chip
          label={t('orderList.mine')}
          isSelected={filters.ownerId === user.id}
          onPress={() => onChange({ ownerId: filters.ownerId ? undefined : user.id })}
        />
      )}
    </ChipBar>
  );
}
