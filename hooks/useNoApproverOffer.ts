import { router } from 'expo-router';

import { getErrorResponse, translateError } from '@/services/api-errors';
import { showSnackbar } from '@/services/feedback';

/** If `error` is `no_approver`, opens the offer to invite a colleague or change the threshold and returns true. */
export function offerApproverOptions(error: unknown): boolean {
  const hasNoApprover = getErrorResponse(error)?.code === 'no_approver';
  if (hasNoApprover) router.push('/approvals/no-approver');
  return hasNoApprover;
}

/** Returns the error handler of a Submit button: the offer for `no_approver`, and a snackbar for anything else. */
export function useNoApproverOffer(): (error: unknown) => void {
  return (error) => {
    if (!offerApproverOptions(error)) showSnackbar(translateError(error));
  };
}
