import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { BottomBar } from '@/components/common/Screen';
import { type LedgerEntryRead } from '@/services/generated';

import { isPaymentKind } from './entry-kinds';

/** The next step of an entry. Renders nothing when there is none. */
export function EntryActionBar({ entry }: { entry: LedgerEntryRead }) {
  const { t } = useTranslation();
  const { id, kind, allowedActions } = entry;
  const openSettlementForm = () => router.push(`/finance/entries/${id}/settle`);
  if (!isPaymentKind(kind) && allowedActions.includes('pay')) {
    return (
      <BottomBar>
        <Button
          flex
          icon={kind === 'receivable' ? 'cash-plus' : 'cash-minus'}
          label={t(`ledger.${kind}.pay`)}
          onPress={openSettlementForm}
        />
      </BottomBar>
    );
  }
  if (!allowedActions.includes('allocate')) return null;
  return (
    <BottomBar>
      {allowedActions.includes('refund') && (
        <Button variant="outline" label={t('ledger.refund')} onPress={openSettlementForm} />
      )}
      <Button flex label={t('ledger.allocate')} onPress={() => router.push(`/finance/entries/${id}/allocate`)} />
    </BottomBar>
  );
}
