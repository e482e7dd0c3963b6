import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { AllocateForm } from '@/components/finance/AllocateForm';
import { useLedgerEntry } from '@/hooks/finance/useLedger';

export default function AllocatePaymentScreen() {
  const { t } = useTranslation();
  const query = useLedgerEntry(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={t('ledger.allocate')} query={query}>
      {(payment) => <AllocateForm payment={payment} />}
    </QueryScreen>
  );
}
