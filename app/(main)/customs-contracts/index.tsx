import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RoleGate } from '@/components/common/StateViews';
import { ContractCard } from '@/components/customs/ContractCard';
import { StatusListScreen } from '@/components/trade/StatusListScreen';
import { useCustomsContractList } from '@/hooks/customs/useCustomsContracts';

const STATUSES = ['open', 'written_off'] as const;

export default function CustomsContractListScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate roles={['sales', 'finance']} title={t('customs.title')}>
      <StatusListScreen
        title={t('customs.title')}
        searchPlaceholder={t('customs.searchPlaceholder')}
        statuses={STATUSES.map((value) => ({ value, label: t(`customs.status.${value}`) }))}
        useRecords={useCustomsContractList}
        renderItem={(contract) => (
          <ContractCard contract={contract} onPress={() => router.push(`/customs-contracts/${contract.id}`)} />
        )}
        empty={{ icon: 'stamper', title: t('customs.emptyTitle'), message: t('customs.emptyMessage') }}
        addLabel={t('customs.add')}
        addRoute="/customs-contracts/new"
        createOperation="createCustomsContract"
      />
    </RoleGate>
  );
}
