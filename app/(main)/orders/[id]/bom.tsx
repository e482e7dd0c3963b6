import { useTranslation } from 'react-i18next';

import { OrderBomForm } from '@/components/orders/editor/OrderBomForm';
import { OrderActionScreen } from '@/components/orders/OrderActionScreen';

export default function OrderBomScreen() {
  const { t } = useTranslation();
  return (
    <OrderActionScreen title={t('orderEditor.bomTitle')} action="edit_bom">
      {(order) => <OrderBomForm order={order} />}
    </OrderActionScreen>
  );
}
