import { useTranslation } from 'react-i18next';

import { OrderEditor } from '@/components/orders/editor/OrderEditor';
import { OrderActionScreen } from '@/components/orders/OrderActionScreen';
import { buildDraftValues } from '@/lib/order-form';

export default function EditOrderScreen() {
  const { t } = useTranslation();
  return (
    <OrderActionScreen title={t('common.edit')} action="edit">
      {(order) => (
        <OrderEditor
          title={t('orderEditor.editTitle', { orderNo: order.orderNo })}
          draft={order}
          initialValues={buildDraftValues(order)}
          initialMatrix={order}
        />
      )}
    </OrderActionScreen>
  );
}
