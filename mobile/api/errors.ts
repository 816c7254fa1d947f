import { ERRORS, type ApiError, type ErrorCode } from '@debei/core/errors';
import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';

/** How every query and mutation fails. */
export interface RequestError extends Pick<ApiError, 'fields' | 'endedBy'> {
  /** The HTTP status, or 0 when no answer came. */
  status: number;
  code: ErrorCode | 'unreachable';
  /** The server's English detail. Users get the wording of `useErrorText`. */
  message?: string;
}

const isApiError = (body: unknown): body is ApiError =>
  typeof body === 'object' &&
  body !== null &&
  'code' in body &&
  Object.hasOwn(ERRORS, String(body.code));

export const isRequestError = (error: unknown): error is RequestError =>
  typeof error === 'object' && error !== null && 'status' in error && 'code' in error;

/** What a proxy in front of the server means when it answers by itself. */
const PROXY_CODES: Record<number, ErrorCode> = {
  413: 'body_too_large',
  429: 'rate_limited',
  502: 'unavailable',
  503: 'unavailable',
  504: 'unavailable',
};

export function toRequestError(error: FetchBaseQueryError): RequestError {
  const status = error.status === 'PARSING_ERROR' ? error.originalStatus : error.status;
  // An unreadable success was cut short on its way.
  if (typeof status !== 'number' || status < 400) return { status: 0, code: 'unreachable' };
  if (isApiError(error.data)) return { ...error.data, status };
  return { status, code: PROXY_CODES[status] ?? 'internal' };
}

/** Whether the same request could succeed later. */
export const isTransient = (error: unknown): boolean =>
  !isRequestError(error) || error.status === 0 || error.status >= 500 || error.code === 'conflict';

/** Whether the thing asked for no longer exists, or not for this user. */
export const isGone = (error: unknown): boolean =>
  isRequestError(error) && [403, 404, 410].includes(error.status);
