import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { BottomBar, goBack } from '@/components/common/Screen';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import { useApiAction } from '@/hooks/useApiAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { confirmAction, showSnackbar } from '@/services/feedback';
import { type ApprovalDetail, decideApproval, withdrawApproval } from '@/services/generated';

/** Approve and Reject for an approver, Withdraw for the requester, and nothing once the request is decided. */
export function ApprovalActions({ approval }: { approval: ApprovalDetail }) {
  const { t } = useTranslation();
  const { id, documentNo, order, allowedActions } = approval;
  const rejectionSheet = useDisclosure();
  const documentRoute = order ? `/orders/${order.id}` : `/purchase-orders/${approval.entityId}`;

  function leaveWithMessage(message: string): void {
    showSnackbar(message, { label: t('common.open'), onPress: () => router.navigate(documentRoute) });
    goBack();
  }

  const approve = useApiAction(() => decideApproval({ path: { id }, body: { decision: 'approved' } }), {
    onSuccess: () => leaveWithMessage(t('approvals.approvedMessage', { documentNo })),
  });
  const withdraw = useApiAction(() => withdrawApproval({ path: { id } }), {
    onSuccess: () => leaveWithMessage(t('approvals.withdrawnMessage')),
  });

  async function rejectRequest(comment: string): Promise<void> {
    await decideApproval({ path: { id }, body: { decision: 'rejected', comment } });
    leaveWithMessage(t('approvals.rejectedMessage', { documentNo }));
  }

  const consequence = t(
    approval.entityType === 'amendment' ? 'approvals.orderKeepsValues' : 'approvals.returnsToDraft',
    { documentNo },
  );

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('approvals.withdrawTitle'),
      message: consequence,
      confirmLabel: t('approvals.withdraw'),
    });
    if (isConfirmed) withdraw.run();
  }

  if (allowedActions.includes('withdraw')) {
    return (
      <BottomBar>
        <Button
          flex
          variant="outline"
          label={t('approvals.withdraw')}
          isLoading={withdraw.isPending}
          onPress={confirmWithdrawal}
        />
      </BottomBar>
    );
  }
  if (!allowedActions.includes('decide')) return null;
  return (
    <BottomBar>
      <Button
        flex
        variant="outline"
        label={t('approvals.reject')}
        disabled={approve.isPending}
        onPress={rejectionSheet.open}
      />
      <Button flex icon="check" label={t('approvals.approve')} isLoading={approve.isPending} onPress={approve.run} />
      <ReasonSheet
        {...rejectionSheet}
        title={t('approvals.rejectTitle', { documentNo })}
        message={consequence}
        fieldLabel={t('approvals.comment')}
        submitLabel={t('approvals.reject')}
        onSubmit={rejectRequest}
      />
    </BottomBar>
  );
}
