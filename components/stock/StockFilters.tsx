import { useTranslation } from 'react-i18next';

import { Chip, ChipBar } from '@/components/common/Chip';
import type { MaterialKind } from '@/services/generated';

import { MaterialKindChips } from './MaterialKindChips';

export interface StockFilter {
  kind?: MaterialKind;
  lowStock: boolean;
}

export const EMPTY_STOCK_FILTER: StockFilter = { lowStock: false };

export function hasStockFilter({ kind, lowStock }: StockFilter): boolean {
  return kind !== undefined || lowStock;
}

export function StockFilters({ filter, onChange }: { filter: StockFilter; onChange: (filter: StockFilter) => void }) {
  const { t } = useTranslation();
  return (
    <ChipBar>
      <Chip label={t('common.all')} isSelected={!hasStockFilter(filter)} onPress={() => onChange(EMPTY_STOCK_FILTER)} />
      <MaterialKindChips
        value={filter.kind ?? null}
        onChange={(kind) => onChange({ ...filter, kind: kind ?? undefined })}
      />
      <Chip
        label={t('stock.lowStock')}
        isSelected={filter.lowStock}
        onPress={() => onChange({ ...filter, lowStock: !filter.lowStock })}
      />
    </ChipBar>
  );
}
