import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { RecordSheet } from '@/components/common/RecordSheet';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { getOrderSource } from '@/components/orders/OrderPickerField';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FieldProps } from '@/hooks/useForm';
import { formatDate } from '@/lib/dates';
import { UNSHIPPED_STAGES } from '@/lib/order-filters';
import { spacing } from '@/lib/tokens';
import { joinDetails } from '@/lib/units';
import type { LinkedOrderRead } from '@/services/generated';

export function LinkedOrdersEditor({ value: orders, onChange }: FieldProps<LinkedOrderRead[]>) {
  const { t } = useTranslation();
  const orderSheet = useDisclosure();
  const describeOrder = (order: LinkedOrderRead) =>
    joinDetails(order.orderNo, t('purchasing.ships', { date: formatDate(order.shipDate) }));
  const excludeOrder = (order: LinkedOrderRead) => orders.filter(({ id }) => id !== order.id);
  return (
    <Card title={t('purchasing.servedOrders')} accessory={<Text variant="caption">{t('common.optional')}</Text>}>
      {orders.length === 0 && <Text variant="secondary">{t('purchasing.servedOrdersHint')}</Text>}
      {orders.map((order) => (
        <Row key={order.id}>
          <Column gap="none" flex>
            <Text weight="semibold">{order.customerName}</Text>
            <Text variant="caption">{describeOrder(order)}</Text>
          </Column>
          <View style={{ marginRight: -spacing.md }}>
            <IconButton
              icon="link-off"
              color="secondary"
              label={t('purchasing.removeRecord', { name: order.orderNo })}
              onPress={() => onChange(excludeOrder(order))}
            />
          </View>
        </Row>
      ))}
      <Button compact variant="outline" icon="link" label={t('purchasing.linkOrder')} onPress={orderSheet.open} />
      <RecordSheet
        {...orderSheet}
        title={t('purchasing.linkOrder')}
        {...getOrderSource({ stages: UNSHIPPED_STAGES })}
        onSelect={(order) => onChange([...excludeOrder(order), order])}
      />
    </Card>
  );
}
