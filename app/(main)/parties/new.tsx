import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PartyForm } from '@/components/base-data/PartyForm';
import { RoleGate } from '@/components/common/StateViews';
import type { PartyType } from '@/services/generated';

export default function NewPartyScreen() {
  const { t } = useTranslation();
  const { type = 'customer' } = useLocalSearchParams<{ type?: PartyType }>();
  return (
    <RoleGate roles={type === 'customer' ? ['sales'] : ['admin']} title={t(`baseData.${type}.add`)}>
      <PartyForm type={type} />
    </RoleGate>
  );
}
