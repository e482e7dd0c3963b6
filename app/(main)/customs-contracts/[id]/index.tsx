import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/Button';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ContractDetail } from '@/components/customs/ContractDetail';
import { useCustomsContract, useCustomsEntryList } from '@/hooks/customs/useCustomsContracts';

export default function CustomsContractScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCustomsContract(id);
  const entryQuery = useCustomsEntryList(id);
  const canEdit = query.data?.allowedActions.includes('edit');
  return (
    <Screen
      title={t('customs.name')}
      actions={
        canEdit && (
          <IconButton
            icon="pencil-outline"
            label={t('customs.edit')}
            onPress={() => router.push(`/customs-contracts/${id}/edit`)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(contract) => <ContractDetail contract={contract} entryQuery={entryQuery} />}
      </QueryView>
    </Screen>
  );
}
