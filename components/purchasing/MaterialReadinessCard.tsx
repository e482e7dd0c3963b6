import Big from 'big.js';
import { router } from 'expo-router';
import { t } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Legend } from '@/components/common/BarChart';
import { ListCard } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Stack';
import { StatusTag } from '@/components/common/StatusTag';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { formatDate } from '@/lib/dates';
import { calculateProgressPct } from '@/lib/figures';
import { formatNumber, sumDecimals } from '@/lib/numbers';
import { findLastDeliveryDate } from '@/lib/purchase-orders';
import { spacing, type Tone } from '@/lib/tokens';
import { formatUnit, joinDetails } from '@/lib/units';
import type { OrderMaterialRead, OrderMaterialsRead, ReadinessStatus } from '@/services/generated';

const STATUS_TONES: Record<ReadinessStatus, Tone> = {
  ready: 'success',
  on_order: 'brand',
  not_placed: 'warning',
  short: 'danger',
};

/** Shares of a large requirement are long fractions, so they keep one decimal. */
function formatShare(qty: string): string {
  return Big(qty).gte(100) ? formatNumber(qty, 1) : formatNumber(qty);
}

function describeSources(material: OrderMaterialRead, deliveryDate: string | undefined): string {
  const describePart = (key: 'issued' | 'inStock' | 'onOrder' | 'due' | 'unplaced' | 'wastageGap', qty: string) =>
    Big(qty).gt(0) &&
    t(`orderMaterials.${key}`, { qty: formatShare(qty), date: deliveryDate && formatDate(deliveryDate) });
  return joinDetails(
    t('orderMaterials.needs', { qty: `${formatShare(material.requiredQty)} ${formatUnit(material.unit)}` }),
    describePart('issued', material.issuedQty),
    describePart('inStock', material.stockQty),
    describePart(deliveryDate ? 'due' : 'onOrder', material.placedQty),
    describePart('unplaced', material.unplacedQty),
    material.status !== 'short' && describePart('wastageGap', material.shortageQty),
  );
}

export function MaterialReadinessCard({
  materials,
  purchaseOrders,
}: Pick<OrderMaterialsRead, 'materials' | 'purchaseOrders'>) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  // Only an open order draws on stock and purchase orders.
  const isAllocated = materials.some((material) => material.status !== null);
  const legend = (
    <Legend
      items={[
        { label: t('orderMaterials.inHouse'), color: 'success' },
        { label: t('orderMaterials.statuses.on_order'), color: 'progress' },
      ]}
    />
  );
  return (
    <ListCard
      title={t(isAllocated ? 'orderMaterials.readiness' : 'orderMaterials.requirements')}
      accessory={isAllocated && !isNarrow && legend}
    >
      {materials.map((material) => (
        <MaterialRow
          key={material.materialId}
          material={material}
          deliveryDate={findLastDeliveryDate(purchaseOrders, material.materialId)}
        />
      ))}
    </ListCard>
  );
}

function MaterialRow({ material, deliveryDate }: { material: OrderMaterialRead; deliveryDate: string | undefined }) {
  const { t } = useTranslation();
  const { materialId, name, status, requiredQty } = material;
  return (
    <Touchable onPress={() => router.push(`/stock/${materialId}`)} style={{ paddingVertical: spacing.md, gap: 6 }}>
      <Row>
        <Text weight="semibold" flex>
          {name}
        </Text>
        {status && (
          <StatusTag
            tone={STATUS_TONES[status]}
            label={t(`orderMaterials.statuses.${status}`, { qty: formatShare(material.shortageQty) })}
          />
        )}
      </Row>
      {status && (
        <ProgressBar
          label={name}
          color="success"
          percent={calculateProgressPct(sumDecimals([material.issuedQty, material.stockQty]), requiredQty)}
          extraPercent={calculateProgressPct(sumDecimals([material.placedQty, material.unplacedQty]), requiredQty)}
        />
      )}
      <Text variant="caption">{describeSources(material, deliveryDate)}</Text>
    </Touchable>
  );
}
