import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PartyForm } from '@/components/base-data/PartyForm';
import { QueryScreen } from '@/components/common/QueryView';
import { RoleGate } from '@/components/common/StateViews';
import { useParty } from '@/hooks/base-data/useBaseData';

export default function EditPartyScreen() {
  const { t } = useTranslation();
  const query = useParty(useLocalSearchParams<{ id: string }>().id);
  return (
    <RoleGate roles={['admin']} title={t('common.edit')}>
      <QueryScreen title={t('common.edit')} query={query}>
        {(party) => <PartyForm type={party.type} party={party} />}
      </QueryScreen>
    </RoleGate>
  );
}
