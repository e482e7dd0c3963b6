import { useTranslation } from 'react-i18next';

import { AmendmentForm } from '@/components/amendments/AmendmentForm';
import { OrderActionScreen } from '@/components/orders/OrderActionScreen';

export default function AmendOrderScreen() {
  const { t } = useTranslation();
  return (
    <OrderActionScreen title={t('amendments.amend')} action="amend">
      {(order) => <AmendmentForm order={order} />}
    </OrderActionScreen>
  );
}
