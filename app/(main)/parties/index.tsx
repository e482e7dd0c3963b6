import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BaseDataListScreen } from '@/components/base-data/BaseDataListScreen';
import { Avatar } from '@/components/common/Avatar';
import { ListRow } from '@/components/common/ListRow';
import { ImportButton } from '@/components/spreadsheets/ImportButton';
import { usePartyList } from '@/hooks/base-data/useBaseData';
import { useHasRole } from '@/hooks/useAccount';
import { joinDetails } from '@/lib/units';
import type { PartyType } from '@/services/generated';

export default function PartyListScreen() {
  const { t } = useTranslation();
  const { type = 'customer' } = useLocalSearchParams<{ type?: PartyType }>();
  const canAdd = useHasRole(type === 'customer' ? 'sales' : 'admin');
  return (
    <BaseDataListScreen
      kind={type}
      actions={<ImportButton subject={`${type}s`} />}
      useRecords={function useParties(query) {
        return usePartyList({ ...query, type });
      }}
      onAdd={canAdd && (() => router.push(`/parties/new?type=${type}`))}
      renderItem={(party) => (
        <ListRow
          leading={<Avatar name={party.name} />}
          title={party.name}
          subtitle={joinDetails(party.country, party.currency, t('baseData.days', { count: party.paymentTermsDays }))}
          onPress={() => router.push(`/parties/${party.id}`)}
        />
      )}
    />
  );
}
