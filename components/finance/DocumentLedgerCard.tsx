import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/common/AmountRow';
import { CardLink } from '@/components/common/Card';
import { QueryView } from '@/components/common/QueryView';
import { RowsCard } from '@/components/common/RowsCard';
import { PendingRecords } from '@/components/sync/PendingRecords';
import { useDocumentEntries } from '@/hooks/finance/useLedger';
import { useHasRole } from '@/hooks/useAccount';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/numbers';
import { joinDetails } from '@/lib/units';
import type { LedgerEntryRow } from '@/services/generated';

import { type PaymentKind, SETTLED_KINDS } from './entry-kinds';
import { EntryStatusTag } from './EntryStatusTag';
import { getDocumentFields } from './finance-document';

interface DocumentLedgerCardProps {
  /** `cash_in` for a sales order, `cash_out` for a purchase order. */
  kind: PaymentKind;
  documentId: string;
  canPay: boolean;
}

/** What is owed and paid on a sales order or a purchase order. Renders nothing for roles that cannot read the ledger. */
export function DocumentLedgerCard(props: DocumentLedgerCardProps) {
  if (!useHasRole('finance')) return null;
  return (
    <>
      <DocumentEntries {...props} />
      <PendingRecords operations={['createLedgerEntry']} referencedId={props.documentId} />
    </>
  );
}

/** The payable of a cost item, and the payment of it, also name the sales order. */
function isCustomerEntry({ kind, category }: LedgerEntryRow): boolean {
  return kind !== 'payable' && category !== 'supplier_payment';
}

function DocumentEntries({ kind, documentId, canPay }: DocumentLedgerCardProps) {
  const { t } = useTranslation();
  const query = useDocumentEntries(getDocumentFields(kind, documentId));
  const owedKind = SETTLED_KINDS[kind];
  const title = t(`ledger.${owedKind}.documentEntries`);
  const paymentLink = canPay && (
    <CardLink
      label={t(`ledger.${owedKind}.pay`)}
      onPress={() =>
        router.push({ pathname: '/finance/payments/new', params: { kind, ...getDocumentFields(kind, documentId) } })
      }
    />
  );
  return (
    <QueryView query={query} isInline>
      {({ items }) => (
        <RowsCard title={title} accessory={paymentLink} emptyMessage={t(`ledger.${owedKind}.noDocumentEntries`)}>
          {(kind === 'cash_in' ? items.filter(isCustomerEntry) : items).map((entry) => (
            <AmountRow
              key={entry.id}
              title={entry.entryNo}
              subtitle={joinDetails(t(`ledger.kinds.${entry.kind}`), formatDate(entry.date))}
              amount={formatMoney(entry.amount, entry.currency)}
              isVoided={entry.status === 'voided'}
              detail={<EntryStatusTag entry={entry} />}
              onPress={() => router.push(`/finance/entries/${entry.id}`)}
            />
          ))}
        </RowsCard>
      )}
    </QueryView>
  );
}
