import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { formatTimestamp } from '@/lib/dates';
import type { ApprovalSummary } from '@/services/generated';

/** Says that a document awaits approval or was rejected, and renders nothing otherwise. */
export function ApprovalNotice({ approval }: { approval: ApprovalSummary | null | undefined }) {
  const { t } = useTranslation();
  if (approval?.status === 'rejected') {
    return (
      <Notice
        tone="danger"
        title={t('approvals.outcomes.rejected', { name: approval.approverName })}
        message={approval.comment}
      />
    );
  }
  if (approval?.status !== 'pending') return null;
  // Only the requester and the approvers have an action, and only they can open the request.
  const canOpen = approval.allowedActions.length > 0;
  return (
    <Notice
      tone="warning"
      icon="clock-outline"
      title={t(approval.allowedActions.includes('decide') ? 'approvals.waitingForYou' : 'approvals.waiting')}
      message={t('approvals.requestedBy', { name: approval.requesterName, time: formatTimestamp(approval.createdAt) })}
      onPress={canOpen ? () => router.push(`/approvals/${approval.id}`) : undefined}
    />
  );
}
