import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { SettlementForm } from '@/components/finance/SettlementForm';
import { useLedgerEntry } from '@/hooks/finance/useLedger';

export default function SettleEntryScreen() {
  const { t } = useTranslation();
  const query = useLedgerEntry(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={t('ledger.entry')} query={query}>
      {(entry) => <SettlementForm entry={entry} />}
    </QueryScreen>
  );
}
