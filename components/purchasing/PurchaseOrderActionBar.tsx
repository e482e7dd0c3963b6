import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { BottomBar } from '@/components/common/Screen';
import { DateSheet } from '@/components/form/DateField';
import { useToday } from '@/hooks/useAccount';
import { useApiAction } from '@/hooks/useApiAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { shiftDate } from '@/lib/dates';
import { reportSubmissionError } from '@/services/approver-offer';
import { showSnackbar } from '@/services/feedback';
import {
  type PurchaseOrderRead,
  submitPurchaseOrder,
  updatePurchaseOrder,
  withdrawPurchaseOrder,
} from '@/services/generated';

const SHORTCUT_DAY_COUNTS = [3, 7, 14];

interface ActionBarProps {
  purchaseOrder: PurchaseOrderRead;
}

/** The next steps that the user's role may take. Renders nothing when there is none. */
export function PurchaseOrderActionBar({ purchaseOrder }: ActionBarProps) {
  const { t } = useTranslation();
  const { id, allowedActions } = purchaseOrder;
  const buttons = [
    allowedActions.includes('edit') && (
      <Button
        key="edit"
        variant="outline"
        label={t('common.edit')}
        onPress={() => router.push(`/purchase-orders/${id}/edit`)}
      />
    ),
    allowedActions.includes('submit') && <SubmitButton key="submit" purchaseOrder={purchaseOrder} />,
    allowedActions.includes('withdraw') && <WithdrawButton key="withdraw" purchaseOrder={purchaseOrder} />,
    allowedActions.includes('reschedule') && <RescheduleButton key="reschedule" purchaseOrder={purchaseOrder} />,
    allowedActions.includes('receive') && (
      <Button
        key="receive"
        flex
        icon="tray-arrow-down"
        label={t('receipts.receive')}
        onPress={() => router.push(`/purchase-orders/${id}/receive`)}
      />
    ),
  ];
  return buttons.some(Boolean) ? <BottomBar>{buttons}</BottomBar> : null;
}

function SubmitButton({ purchaseOrder: { id, poNo, needsApproval } }: ActionBarProps) {
  const { t } = useTranslation();
  const submit = useApiAction(() => submitPurchaseOrder({ path: { id } }), {
    onSuccess: ({ data }) => {
      if (data.status === 'pending_approval') return showSnackbar(t('purchasing.submitted', { poNo }));
      showSnackbar(t('purchasing.placed', { poNo }), {
        label: t('common.share'),
        onPress: () => router.push(`/purchase-orders/${id}/print`),
      });
    },
    onError: reportSubmissionError,
  });
  const label = t(needsApproval ? 'purchasing.submitForApproval' : 'purchasing.submit');
  return <Button flex label={label} isLoading={submit.isPending} onPress={submit.run} />;
}

function WithdrawButton({ purchaseOrder: { id } }: ActionBarProps) {
  const { t } = useTranslation();
  const withdraw = useApiAction(() => withdrawPurchaseOrder({ path: { id } }), {
    successMessage: t('purchasing.withdrawn'),
  });
  return (
    <Button
      flex
      variant="outline"
      icon="undo"
      label={t('purchasing.withdraw')}
      isLoading={withdraw.isPending}
      onPress={withdraw.run}
    />
  );
}

function RescheduleButton({ purchaseOrder: { id, version, expectedDate } }: ActionBarProps) {
  const { t } = useTranslation();
  const today = useToday();
  const sheet = useDisclosure();
  const reschedule = useApiAction(
    (date: string) => updatePurchaseOrder({ path: { id }, body: { version, expectedDate: date } }),
    { successMessage: t('purchasing.dateChanged') },
  );
  return (
    <>
      <Button
        variant="outline"
        label={t('purchasing.changeDate')}
        isLoading={reschedule.isPending}
        onPress={sheet.open}
      />
      <DateSheet
        {...sheet}
        title={t('purchasing.expectedDate')}
        value={expectedDate ?? ''}
        minDate={today}
        shortcuts={SHORTCUT_DAY_COUNTS.map((count) => ({
          label: t('purchasing.inDays', { count }),
          date: shiftDate(today, count),
        }))}
        onChange={reschedule.run}
      />
    </>
  );
}
