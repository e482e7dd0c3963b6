import { useTranslation } from 'react-i18next';

import { CompanyForm } from '@/components/account/CompanyForm';
import { RoleGate } from '@/components/common/StateViews';

export default function CompanyScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate roles={['admin']} title={t('company.title')}>
      <CompanyForm />
    </RoleGate>
  );
}
