import { useTranslation } from 'react-i18next';

import { RoleGate } from '@/components/common/StateViews';
import { ReturnForm } from '@/components/stock/ReturnForm';

export default function ReturnStockScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate roles={['warehouse']} title={t('stock.return.title')}>
      <ReturnForm />
    </RoleGate>
  );
}
