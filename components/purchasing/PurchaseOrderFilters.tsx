import { useTranslation } from 'react-i18next';

import { getPartySource } from '@/components/base-data/record-sources';
import { Chip, ChipBar } from '@/components/common/Chip';
import { FilterChip } from '@/components/common/FilterChip';
import { RecordFilterChip } from '@/components/common/RecordFilterChip';
import { OPEN_STATUSES, PLACED_STATUSES } from '@/lib/purchase-orders';
import type { ListPurchaseOrdersData, NamedReference, PurchaseOrderStatus } from '@/services/generated';

type StatusFilter = PurchaseOrderStatus | 'open' | 'awaitingGoods';

export interface PurchaseOrderFilter {
  status: StatusFilter | null;
  supplier: NamedReference | null;
  isOverdue: boolean;
}

export const EMPTY_PURCHASE_ORDER_FILTER: PurchaseOrderFilter = { status: null, supplier: null, isOverdue: false };
export const AWAITING_GOODS_FILTER: PurchaseOrderFilter = { ...EMPTY_PURCHASE_ORDER_FILTER, status: 'awaitingGoods' };
const STATUSES: PurchaseOrderStatus[] = [...OPEN_STATUSES, 'received', 'cancelled'];

function listStatuses(status: StatusFilter): PurchaseOrderStatus[] {
  if (status === 'open') return OPEN_STATUSES;
  return status === 'awaitingGoods' ? PLACED_STATUSES : [status];
}

export function buildFilterQuery({
  status,
  supplier,
  isOverdue,
}: PurchaseOrderFilter): ListPurchaseOrdersData['query'] {
  return { status: status ? listStatuses(status) : undefined, supplierId: supplier?.id, overdue: isOverdue };
}

interface PurchaseOrderFiltersProps {
  filter: PurchaseOrderFilter;
  onChange: (filter: PurchaseOrderFilter) => void;
}

export function PurchaseOrderFilters({ filter, onChange }: PurchaseOrderFiltersProps) {
  const { t } = useTranslation();
  return (
    <ChipBar>
      <FilterChip<StatusFilter>
        label={t('purchasing.status')}
        options={[
          { value: 'open', label: t('purchasing.statusGroups.open') },
          { value: 'awaitingGoods', label: t('purchasing.statusGroups.awaitingGoods') },
          ...STATUSES.map((status) => ({ value: status, label: t(`purchasing.statuses.${status}`) })),
        ]}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <RecordFilterChip
        label={t('purchasing.supplier')}
        source={getPartySource('supplier')}
        value={filter.supplier}
        onChange={(supplier) => onChange({ ...filter, supplier })}
      />
      <Chip
        label={t('purchasing.overdue')}
        isSelected={filter.isOverdue}
        onPress={() => onChange({ ...filter, isOverdue: !filter.isOverdue })}
      />
    </ChipBar>
  );
}
