import type { ErrorCode } from '../../protocol/errors';

/** `unreachable` covers a network failure, a timeout and a response that is not the backend's. */
export type BackendErrorCode = ErrorCode | 'unreachable';

export class BackendError extends Error {
  readonly code: BackendErrorCode;
  /** The response's `Retry-After`, or 0 without one. */
  readonly retryAfterMs: number;

  constructor(code: BackendErrorCode, message: string, retryAfterMs = 0) {
    super(`${code}: ${message}`);
    this.name = 'BackendError';
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasBackendErrorCode(error: unknown, ...codes: BackendErrorCode[]): boolean {
  return error instanceof BackendError && codes.includes(error.code);
}

export function getRetryAfterMs(error: unknown): number {
  return error instanceof BackendError ? error.retryAfterMs : 0;
}
