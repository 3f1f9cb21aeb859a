import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  own_pairing_code: 400,
  invalid_token: 401,
  sign_in_required: 401,
  trial_ended: 402,
  not_found: 404,
  not_linked: 409,
  device_limit_reached: 409,
  record_limit_reached: 409,
  body_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  mail_not_sent: 502,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
  message: z.string(),
});
