import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { EntryActionBar } from '@/components/finance/EntryActionBar';
import { EntryDetail } from '@/components/finance/EntryDetail';
import { EntryMenu } from '@/components/finance/EntryMenu';
import { useLedgerEntry } from '@/hooks/finance/useLedger';

export default function LedgerEntryScreen() {
  const { t } = useTranslation();
  const query = useLedgerEntry(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={query.data?.entryNo ?? t('ledger.entry')} actions={query.data && <EntryMenu entry={query.data} />}>
      <QueryView query={query}>
        {(entry) => (
          <>
            <EntryDetail entry={entry} />
            <EntryActionBar entry={entry} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
