import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { RoleGate } from '@/components/common/StateViews';
import { useMovementParams } from '@/components/stock/movement-form';
import { ReceiveForm } from '@/components/stock/ReceiveForm';
import { useStockItem } from '@/hooks/stock/useStock';

export default function ReceiveStockScreen() {
  const { t } = useTranslation();
  const { materialId } = useMovementParams();
  const query = useStockItem(materialId);
  return (
    <RoleGate roles={['warehouse']} title={t('stock.receive.title')}>
      {materialId ? (
        <QueryScreen title={t('stock.receive.title')} query={query}>
          {(item) => <ReceiveForm initialMaterial={item} />}
        </QueryScreen>
      ) : (
        <ReceiveForm />
      )}
    </RoleGate>
  );
}
