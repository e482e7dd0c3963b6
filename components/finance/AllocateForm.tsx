import Big from 'big.js';
import { t } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '@/components/common/Card';
import { HeadlineFigure } from '@/components/common/HeadlineFigure';
import { QueryScreen } from '@/components/common/QueryView';
import { goBack, Screen } from '@/components/common/Screen';
import { EmptyListView } from '@/components/common/StateViews';
import { FormScreen } from '@/components/form/FormScreen';
import { useOpenEntries } from '@/hooks/finance/useLedger';
import { useForm } from '@/hooks/useForm';
import { allocateInOrder, type AllocationLine } from '@/lib/allocations';
import { joinDetails } from '@/lib/units';
import { showSnackbar } from '@/services/feedback';
import { allocatePayment, type LedgerEntryRead, type LedgerEntryRow } from '@/services/generated';

import { AllocationCard } from './AllocationCard';
import { getEntryTitle } from './entry-title';
import { addFieldIssue, allocationLines, toAllocations, validateAllocatedTotal } from './form-schemas';

/** Allocates what is left of a payment to its party's open entries. */
export function AllocateForm(props: { payment: LedgerEntryRead }) {
  const { t } = useTranslation();
  // The payment as the form opened: the server refuses the request if its open amount has changed since.
  const [payment] = useState(props.payment);
  const kind = payment.kind === 'cash_in' ? 'receivable' : 'payable';
  const query = useOpenEntries({ kind, partyId: payment.partyId ?? undefined, currency: payment.currency });
  return (
    <QueryScreen title={t('ledger.allocate')} query={query}>
      {(entries) =>
        entries.length > 0 ? (
          <AllocationFields payment={payment} entries={entries} />
        ) : (
          <Screen title={t('ledger.allocate')}>
            <EmptyListView
              icon="tray-remove"
              title={t(`ledger.${kind}.emptyTitle`)}
              message={t('payments.nothingOpen', { currency: payment.currency })}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}

function buildSchema(total: Big) {
  return z.object({ lines: allocationLines.nullable() }).superRefine(({ lines }, context) => {
    if (!lines) return;
    validateAllocatedTotal(lines, total, context);
    if (toAllocations(lines).length === 0) addFieldIssue(context, 'lines', t('payments.nothingAllocated'));
  });
}

function AllocationFields({ payment, entries }: { payment: LedgerEntryRead; entries: LedgerEntryRow[] }) {
  const { t } = useTranslation();
  const total = Big(payment.openAmount);
  const initialValues: { lines: AllocationLine[] | null } = { lines: null };
  const form = useForm({
    schema: buildSchema(total),
    initialValues,
    onSubmit: async ({ lines }) => {
      const allocations = toAllocations(lines ?? allocateInOrder(total, entries));
      await allocatePayment({
        path: { id: payment.id },
        body: { expectedOpenAmount: payment.openAmount, allocations },
      });
      showSnackbar(t('ledger.allocated'));
      goBack();
    },
  });
  return (
    <FormScreen form={form} title={t('ledger.allocate')} submitLabel={t('ledger.allocate')}>
      <Card>
        <HeadlineFigure
          label={joinDetails(payment.entryNo, getEntryTitle(payment))}
          value={total}
          currency={payment.currency}
        />
      </Card>
      <AllocationCard form={form} entries={entries} total={total} currency={payment.currency} />
    </FormScreen>
  );
}
