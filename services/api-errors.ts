/** Converts a failed request to text in the user's language. */
import { AxiosError, isAxiosError } from 'axios';
import i18next, { t } from 'i18next';

import { formatAllowedRoles } from '@/lib/roles';

import type { ErrorDetail, ErrorResponse } from './generated';

/** A create that got no answer, so the server may or may not have stored it. */
export class UnconfirmedCreateError extends Error {
  /** `isStored` is true if the phone holds the record, so that leaving the form does not lose it. */
  constructor(
    readonly isStored: boolean,
    options: ErrorOptions,
  ) {
    super('The create request got no answer', options);
  }
}

/** A record or its file could not be written to the phone's storage. */
export class StorageWriteError extends Error {}

/** A rejection that the app itself raises. `code` is translated like the server's codes. */
export function buildLocalError(code: string): ErrorResponse {
  return { code, message: code, params: {}, fields: {} };
}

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

export function isTimeoutError(error: unknown): boolean {
  return isNetworkError(error) && (error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT);
}

export function translateErrorDetail({ code, message, params }: ErrorDetail): string {
  const key = `errors.${code}`;
  if (!i18next.exists(key)) return t('common.unknownError', { message });
  const roles = Array.isArray(params.roles) ? formatAllowedRoles(params.roles) : undefined;
  return t(key, { replace: { ...params, roles }, defaultValue: message });
}

export function translateError(error: unknown): string {
  if (error instanceof UnconfirmedCreateError) return t('common.unconfirmedCreate');
  if (error instanceof StorageWriteError) return t('sync.storageFull');
  if (isNetworkError(error)) return t(isTimeoutError(error) ? 'common.timeout' : 'common.needsConnection');
  const response = getErrorResponse(error);
  if (response) return translateErrorDetail(response);
  return t(isAxiosError(error) ? 'errors.internal_error' : 'common.unexpectedError');
}

/** Returns the translated field errors of a 422 response by request path, such as `lines.0.qty`. */
export function translateFieldErrors(error: unknown): Record<string, string> {
  const fields = Object.entries(getErrorResponse(error)?.fields ?? {});
  return Object.fromEntries(fields.map(([path, detail]) => [path, translateErrorDetail(detail)]));
}
