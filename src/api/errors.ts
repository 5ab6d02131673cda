import { t } from 'i18next';

import type { ErrorBody } from './generated';

/** An error whose `reason` is written for the user. */
export class ApiError extends Error {
  readonly code: string;
  readonly reason: string;
  readonly fieldErrors: ErrorBody['fieldErrors'];
  /** The HTTP status, or null if the request got no response or was never sent. */
  readonly status: number | null;

  constructor(
    body: Pick<ErrorBody, 'code' | 'reason'> & Partial<ErrorBody>,
    status: number | null = null,
  ) {
    super(`Request failed with code ${body.code} and status ${status}`);
    this.name = 'ApiError';
    this.code = body.code;
    this.reason = body.reason;
    this.fieldErrors = body.fieldErrors ?? {};
    this.status = status;
  }
}

/** The user cancelled a system prompt. Screens show no message for it. */
export class CancellationError extends Error {
  constructor() {
    super('The user cancelled the operation');
    this.name = 'CancellationError';
  }
}

export const UNREACHABLE_CODE = 'unreachable';

// These statuses are sent before the idempotency record is read, so they say nothing about an
// earlier attempt with the same key.
const INCONCLUSIVE_STATUSES = [401, 408, 429];

/** Returns true if the server decided on the request and refused it, so that nothing changed. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.code !== UNREACHABLE_CODE &&
    error.status !== null &&
    !INCONCLUSIVE_STATUSES.includes(error.status)
  );
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function getErrorReason(error: unknown): string {
  return error instanceof ApiError ? error.reason : t('errors.unexpected');
}
