/** Converts a failed request to text in the user's language. */
import { AxiosError, isAxiosError } from 'axios';
import i18next, { t } from 'i18next';

import { formatAllowedRoles } from '@/lib/roles';

import type { ErrorDetail, ErrorResponse } from './generated';

/** A create that got no answer, so the server may or may not have stored it. */
export class UnconfirmedCreateError extends Error {}

export function getErrorResponse(error: unknown): ErrorResponse | undefined {
  const body = isAxiosError<ErrorResponse | undefined>(error) ? error.response?.data : undefined;
  return typeof body?.code === 'string' ? body : undefined;
}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** True for a timeout or a connection failure. */
export function isNetworkError(error: unknown): error is AxiosError {
  return isAxiosError(error) && error.response === undefined;
}

export function translateErrorDetail({ code, message, params }: ErrorDetail): string {
  const key = `errors.${code}`;
  if (!i18next.exists(key)) return t('common.unknownError', { message });
  const roles = Array.isArray(params.roles) ? formatAllowedRoles(params.roles) : undefined;
  return t(key, { replace: { ...params, roles }, defaultValue: message });
}

export function translateError(error: unknown): string {
  if (error instanceof UnconfirmedCreateError) return t('common.unconfirmedCreate');
  if (isNetworkError(error)) {
    const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
    return t(isTimeout ? 'common.timeout' : 'common.needsConnection');
  }
  const response = getErrorResponse(error);
  if (response) return translateErrorDetail(response);
  return t(isAxiosError(error) ? 'errors.internal_error' : 'common.unexpectedError');
}

/** Returns the translated field errors of a 422 response by request path, such as `lines.0.qty`. */
export function translateFieldErrors(error: unknown): Record<string, string> {
  const fields = Object.entries(getErrorResponse(error)?.fields ?? {});
  return Object.fromEntries(fields.map(([path, detail]) => [path, translateErrorDetail(detail)]));
}
