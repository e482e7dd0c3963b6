import { useTranslation } from 'react-i18next';

import { RoleGate } from '@/components/common/StateViews';
import { AdjustForm } from '@/components/stock/AdjustForm';

export default function AdjustStockScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate roles={['warehouse']} title={t('stock.adjust.title')}>
      <AdjustForm />
    </RoleGate>
  );
}
