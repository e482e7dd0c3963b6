import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE } from '@/lib/tokens';
import { formatPieces, joinDetails } from '@/lib/units';
import type { OrderTotals } from '@/services/generated';

interface OrderListHeaderProps {
  totals: OrderTotals;
  isDescending: boolean;
  onReverse: () => void;
}

/** The totals of the filtered orders, and the control that reverses their order. */
export function OrderListHeader({ totals, isDescending, onReverse }: OrderListHeaderProps) {
  const { t } = useTranslation();
  return (
    <Row justify="space-between">
      <Text variant="caption" flex>
        {joinDetails(t('orderList.orderCount', { count: totals.orderCount }), formatPieces(totals.totalQty))}
      </Text>
      <Touchable onPress={() => onReverse()} style={styles.sort}>
        <Text variant="caption">{t(isDescending ? 'orderList.latestFirst' : 'orderList.earliestFirst')}</Text>
        <Icon name="swap-vertical" size={16} color="secondary" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  sort: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: MIN_TOUCH_SIZE, marginVertical: -14 },
});
