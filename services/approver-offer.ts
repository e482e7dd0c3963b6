import { router } from 'expo-router';

import { getErrorResponse, translateError } from './api-errors';
import { showSnackbar } from './feedback';

/** If `error` is `no_approver`, opens the offer to invite a colleague or change the threshold and returns true. */
export function offerApproverOptions(error: unknown): boolean {
  const hasNoApprover = getErrorResponse(error)?.code === 'no_approver';
  if (hasNoApprover) router.push('/approvals/no-approver');
  return hasNoApprover;
}

/** The error handler of a Submit button: the offer for `no_approver`, and a snackbar for anything else. */
export function reportSubmissionError(error: unknown): void {
  if (!offerApproverOptions(error)) showSnackbar(translateError(error));
}
