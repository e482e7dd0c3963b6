import { useTranslation } from 'react-i18next';

import { MaterialForm } from '@/components/base-data/MaterialForm';
import { RoleGate } from '@/components/common/StateViews';

export default function NewMaterialScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate roles={['admin']} title={t('baseData.material.add')}>
      <MaterialForm />
    </RoleGate>
  );
}
