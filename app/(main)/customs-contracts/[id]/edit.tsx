import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { RoleGate } from '@/components/common/StateViews';
import { ContractForm } from '@/components/customs/ContractForm';
import { useCustomsContract } from '@/hooks/customs/useCustomsContracts';

export default function EditCustomsContractScreen() {
  const { t } = useTranslation();
  const query = useCustomsContract(useLocalSearchParams<{ id: string }>().id);
  return (
    <RoleGate roles={['finance']} title={t('customs.edit')}>
      <QueryScreen title={t('customs.edit')} query={query}>
        {(contract) => <ContractForm contract={contract} />}
      </QueryScreen>
    </RoleGate>
  );
}
