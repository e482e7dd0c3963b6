import { translateErrorDetail } from '@/services/api-errors';
import type { ErrorResponse } from '@/services/generated';

/** The cause of a rejection in the user's language. A field error is more specific than `validation_failed`. */
export function translateRejection(rejection: ErrorResponse): string {
  return translateErrorDetail(Object.values(rejection.fields)[0] ?? rejection);
}
