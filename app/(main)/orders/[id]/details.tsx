import { useTranslation } from 'react-i18next';

import { OrderDetailsForm } from '@/components/orders/editor/OrderDetailsForm';
import { OrderActionScreen } from '@/components/orders/OrderActionScreen';

export default function OrderDetailsScreen() {
  const { t } = useTranslation();
  return (
    <OrderActionScreen title={t('orderEditor.detailsTitle')} action="edit_details">
      {(order) => <OrderDetailsForm order={order} />}
    </OrderActionScreen>
  );
}
