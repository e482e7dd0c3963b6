import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Stack';
import { StyleThumbnail } from '@/components/common/StyleThumbnail';
import { Text } from '@/components/common/Text';
import type { DescribeCell } from '@/components/orders/SizeMatrixCell';
import { SizeMatrixEditor } from '@/components/orders/SizeMatrixEditor';
import type { SizeMatrix } from '@/hooks/useSizeMatrix';
import { getRemainingQty, isAboveTolerance, listRemainingLines } from '@/lib/shipment-quantities';
import { getCellKey } from '@/lib/size-matrix';
import { joinDetails } from '@/lib/units';
import type { OrderRead } from '@/services/generated';

function buildCellDescriber(lines: OrderRead['lines'], tolerancePct: string): DescribeCell {
  const linesByCell = new Map(lines.map((line) => [getCellKey(line), line]));
  return (cell, qty) => {
    const line = linesByCell.get(getCellKey(cell));
    if (!line || qty === getRemainingQty(line)) return undefined;
    return {
      caption: `/ ${getRemainingQty(line)}`,
      tone: isAboveTolerance(line, qty, tolerancePct) ? 'warning' : undefined,
    };
  };
}

interface ShipmentMatrixCardProps {
  order: OrderRead;
  matrix: SizeMatrix;
  isEmpty: boolean;
}

/**
 * The quantities to ship. A cell that differs from what remains shows that figure beneath it.
 * Memoised, because the form re-renders with its total on every keystroke.
 */
export const ShipmentMatrixCard = memo(function ShipmentMatrixCard({
  order,
  matrix,
  isEmpty,
}: ShipmentMatrixCardProps) {
  const { t } = useTranslation();
  const describeCell = useMemo(
    () => buildCellDescriber(order.lines, order.tolerancePct),
    [order.lines, order.tolerancePct],
  );
  return (
    <Card>
      <Row gap="md">
        <StyleThumbnail photoId={order.coverPhotoId} size={44} />
        <Column gap="none" flex>
          <Text variant="title" numberOfLines={2}>
            {order.customerName}
          </Text>
          <Text variant="secondary">{joinDetails(order.orderNo, order.styleNo)}</Text>
        </Column>
        <Button
          variant="text"
          compact
          label={t(isEmpty ? 'shipments.fillRemaining' : 'shipments.clearQuantities')}
          onPress={() => matrix.setLines(isEmpty ? listRemainingLines(order.lines) : [])}
        />
      </Row>
      <SizeMatrixEditor matrix={matrix} describeCell={describeCell} />
      <Text variant="caption">{t('shipments.matrixHint')}</Text>
    </Card>
  );
});
