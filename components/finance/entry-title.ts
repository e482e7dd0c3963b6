import { t } from 'i18next';

import type { LedgerEntryRow } from '@/services/generated';

export function getEntryTitle(entry: LedgerEntryRow): string {
  return entry.partyName ?? (entry.category ? t(`ledger.categories.${entry.category}`) : t('finance.noParty'));
}
