import Big from 'big.js';

import { Chip, ChipBar } from '@/components/common/Chip';
import { useStockItem } from '@/hooks/stock/useStock';
import { formatQuantity, joinDetails } from '@/lib/units';
import type { StockDemandRead } from '@/services/generated';

interface DemandChipsProps {
  materialId: string;
  /** The quantity to show for each order. An order for which it is zero has no chip. */
  field: 'remainingQty' | 'issuedQty';
  onSelect: (demand: StockDemandRead) => void;
}

/** One-tap choices under an order picker: the open orders that need a material or hold some of it. */
export function DemandChips({ materialId, field, onSelect }: DemandChipsProps) {
  const item = useStockItem(materialId).data;
  const demands = item?.demands.filter((demand) => Big(demand[field]).gt(0)) ?? [];
  if (!item || demands.length === 0) return null;
  return (
    <ChipBar>
      {demands.map((demand) => (
        <Chip
          key={demand.order.id}

          label={joinDetails(demand.order.orderNo, formatQuantity(demand[field], item.unit))}
          onPress={() => onSelect(demand)}
        />
      ))}
    </ChipBar>
  );
}
