import { useTranslation } from 'react-i18next';

import { RoleGate } from '@/components/common/StateViews';
import { ContractForm } from '@/components/customs/ContractForm';

export default function NewCustomsContractScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate roles={['finance']} title={t('customs.add')}>
      <ContractForm />
    </RoleGate>
  );
}
