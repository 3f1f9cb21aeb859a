import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { errorResponseSchema, HTTP_STATUS_BY_ERROR_CODE } from '../../protocol/errors';
import { MAX_BODY_BYTES } from '../../protocol/sync';
import { ApiError } from '../apiError';

const MAX_MESSAGE_LENGTH = 500;

export const ERROR_RESPONSES = { '4xx': errorResponseSchema, '5xx': errorResponseSchema };

export const EMPTY_RESPONSES = { 204: z.undefined(), ...ERROR_RESPONSES };

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413)
    return new ApiError('body_too_large', `The body exceeds ${MAX_BODY_BYTES} bytes`);
  if (error.statusCode === 415)
    return new ApiError('invalid_request', 'Content-Type must be application/json');
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message.slice(0, MAX_MESSAGE_LENGTH));
  }
  return new ApiError('internal_error', 'The request failed and can be retried');
}

export function sendErrorResponse(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, retryAfterSeconds } = toApiError(error);
  if (code === 'internal_error') request.log.error({ err: error }, 'request failed');
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply.status(HTTP_STATUS_BY_ERROR_CODE[code]).send({ code, message });
}
