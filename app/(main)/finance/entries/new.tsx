import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RoleGate } from '@/components/common/StateViews';
import type { OwedKind } from '@/components/finance/entry-kinds';
import { ManualEntryForm } from '@/components/finance/ManualEntryForm';

export default function NewLedgerEntryScreen() {
  const { t } = useTranslation();
  const { kind = 'receivable' } = useLocalSearchParams<{ kind?: OwedKind }>();
  return (
    <RoleGate roles={['finance']} title={t(`ledger.${kind}.add`)}>
      <ManualEntryForm kind={kind} />
    </RoleGate>
  );
}
