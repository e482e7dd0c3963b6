import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { OverdueTag } from '@/components/purchasing/PurchaseOrderTags';
import { formatDueDate, isPlaced, type OutstandingPurchase } from '@/lib/purchase-orders';
import { formatQuantity, joinDetails } from '@/lib/units';

/** A purchase order with the quantity of one material that it has not delivered. */
export function OutstandingPurchaseRow({
  purchase: { purchaseOrder, line },
  onPress,
}: {
  purchase: OutstandingPurchase;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { supplierName, poNo, status, overdueDays } = purchaseOrder;
  const statusText = isPlaced(purchaseOrder) ? formatDueDate(purchaseOrder) : t(`purchasing.statuses.${status}`);
  return (
    <ListRow
      title={supplierName}
      subtitle={joinDetails(poNo, statusText)}
      trailing={
        <Column gap="xs" align="flex-end">
          <Text weight="semibold" tabular>
            {formatQuantity(line.unreceivedQty, line.unit)}
          </Text>
          {overdueDays > 0 && <OverdueTag dayCount={overdueDays} />}
        </Column>
      }
      onPress={onPress}
    />
  );
}
