import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/common/ActionMenu';
import { RecordSheet } from '@/components/common/RecordSheet';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import { getOrderSource } from '@/components/orders/OrderPickerField';
import { getPurchaseOrderSource } from '@/components/purchasing/purchase-order-source';
import { useApiAction } from '@/hooks/useApiAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatMoney } from '@/lib/numbers';
import { UNSHIPPED_STAGES } from '@/lib/order-filters';
import { showSnackbar } from '@/services/feedback';
import {
  type LedgerEntryRead,
  moveDeposit,
  reverseLedgerWriteOff,
  voidLedgerEntry,
  writeOffLedgerEntry,
} from '@/services/generated';

import { isPaymentKind } from './entry-kinds';
import { getDocumentFields } from './finance-document';

/** The header menu of an entry, with the sheets that it opens. */
export function EntryMenu({ entry }: { entry: LedgerEntryRead }) {
  const { t } = useTranslation();
  const voidSheet = useDisclosure();
  const writeOffSheet = useDisclosure();
  const moveSheet = useDisclosure();
  const { allowedActions } = entry;
  const path = { id: entry.id };
  const isReceipt = entry.kind === 'cash_in';
  const moveLabel = t(isReceipt ? 'ledger.moveDeposit.cash_in' : 'ledger.moveDeposit.cash_out');
  const reverseWriteOff = useApiAction(() => reverseLedgerWriteOff({ path }), {
    successMessage: t('ledger.writeOffReversed'),
  });
  const move = useApiAction(
    (documentId: string) =>
      moveDeposit({ path, body: getDocumentFields(isReceipt ? 'cash_in' : 'cash_out', documentId) }),
    { successMessage: t('ledger.depositMoved') },
  );
  const partyId = entry.partyId ?? undefined;
  const moveSheetProps = {
    ...moveSheet,
    title: moveLabel,
    selectedId: entry.orderId ?? entry.purchaseOrderId,
    onSelect: (document: { id: string }) => move.run(document.id),
  };
  return (
    <>
      <ActionMenu
        title={entry.entryNo}
        actions={[
          allowedActions.includes('move_deposit') && {
            icon: 'swap-horizontal',
            label: moveLabel,
            onPress: moveSheet.open,
          },
          allowedActions.includes('write_off') && {
            icon: 'eraser',
            label: t('ledger.writeOff'),
            description: t('ledger.writeOffHint'),
            onPress: writeOffSheet.open,
          },
          allowedActions.includes('reverse_write_off') && {
            icon: 'undo',
            label: t('ledger.reverseWriteOff'),
            onPress: reverseWriteOff.run,
          },
          allowedActions.includes('void') && {
            icon: 'cancel',
            label: t('finance.void'),
            isDestructive: true,
            onPress: voidSheet.open,
          },
        ]}
      />
      {isReceipt ? (
        <RecordSheet {...moveSheetProps} {...getOrderSource({ stages: UNSHIPPED_STAGES, customerId: partyId })} />
      ) : (
        <RecordSheet {...moveSheetProps} {...getPurchaseOrderSource(partyId)} />
      )}
      <ReasonSheet
        {...writeOffSheet}
        title={t('ledger.writeOff')}
        message={t('ledger.writeOffMessage', { amount: formatMoney(entry.openAmount, entry.currency) })}
        submitLabel={t('ledger.writeOff')}
        onSubmit={async (reason) => {
          await writeOffLedgerEntry({ path, body: { reason } });
          showSnackbar(t('ledger.writeOffDone'));
        }}
      />
      <ReasonSheet
        {...voidSheet}
        title={t('ledger.voidTitle', { number: entry.entryNo })}
        message={t(isPaymentKind(entry.kind) ? 'ledger.voidPaymentMessage' : 'ledger.voidEntryMessage')}
        submitLabel={t('finance.void')}
        onSubmit={async (reason) => {
          await voidLedgerEntry({ path, body: { reason } });
          showSnackbar(t('finance.voided'));
        }}
      />
    </>
  );
}
