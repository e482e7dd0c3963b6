import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';

/** Opens the order that a document or a letter of credit belongs to. */
export function OrderLinkRow({
  orderId,
  orderNo,
  customerName,
}: {
  orderId: string;
  orderNo: string;
  customerName: string;
}) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile name="clipboard-text-outline" tone="neutral" />}
      title={`${t('tradeDocs.order')} ${orderNo}`}
      subtitle={customerName}
      onPress={() => router.push(`/orders/${orderId}`)}
    />
  );
}
