import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../apiError';
import { RATE_LIMITS, type RateLimit, type RateLimitScope } from '../limits';
import { countRequest } from '../repositories/rateLimits';
import type { ServerContext } from './serverContext';

type Action = keyof typeof RATE_LIMITS;

/** The identifier of each scope that limits `ActionName`, except the client's address. */
type Subjects<ActionName extends Action> = Record<
  Exclude<(typeof RATE_LIMITS)[ActionName][number]['scope'], 'client'>,
  string
>;

/** Counts the request against each limit of `action`, and throws `rate_limited` at the first exceeded one. */
export async function enforceRateLimits<ActionName extends Action>(
  { database, getCurrentTime }: ServerContext,
  request: FastifyRequest,
  action: ActionName,
  subjects: Subjects<ActionName>,
): Promise<void> {
  const now = getCurrentTime();
  const limits: readonly RateLimit[] = RATE_LIMITS[action];
  // `normalizeIP` reduces an IPv6 address to its /64 prefix, all of which belongs to one subscriber.
  const identifiers: Partial<Record<RateLimitScope, string>> = {
    ...subjects,
    client: normalizeIP(request.ip),
  };

  for (const { scope, maxCount, windowMs } of limits) {
    const key = `${action}/${scope}/${identifiers[scope]}`;
    const { requestCount, expiresAt } = await countRequest(database, key, windowMs, now);
    if (requestCount > maxCount) {
      const message = `More than ${maxCount} requests per ${scope} in ${windowMs / 1000} s`;
      throw new ApiError('rate_limited', message, Math.ceil((expiresAt.getTime() - now.getTime()) / 1000));
    }
  }
}
