import ky, { isHTTPError, type Options } from 'ky';
import type { z } from 'zod';
import { deviceTokenResponseSchema } from '../../../protocol/devices';
import { errorResponseSchema } from '../../../protocol/errors';
import { createKeyedLock } from '../../domain/concurrency/keyedLock';
import { BackendError, hasBackendErrorCode } from '../../services/backendError';
import type { SecureStorage } from '../../services/secureStorage';
import { assertBackendUrl } from './backendUrl';

type RequestOptions = Pick<Options, 'method' | 'json' | 'searchParams'>;

/** Sends requests with the device token, which it obtains on first use. */
export type BackendClient = {
  baseUrl: string;
  hasDeviceToken(): Promise<boolean>;
  /** For a route that answers 204. */
  sendCommand(path: string, options: RequestOptions): Promise<void>;
  requestJson<Result>(path: string, schema: z.ZodType<Result>, options?: RequestOptions): Promise<Result>;
};

const DEVICE_TOKEN_KEY = 'backend.deviceToken';
const REQUEST_TIMEOUT_MS = 15_000;
const MAX_RETRY_AFTER_MS = 86_400_000;

/** `Retry-After` is a number of seconds or a date. */
function parseRetryAfterMs(header: string | null): number {
  if (header === null) return 0;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : 0;
}

function throwBackendError(error: unknown): never {
  if (!isHTTPError(error)) throw new BackendError('unreachable', String(error));
  const { status, headers } = error.response;
  // A proxy's error page has no error code.
  const { code, message } = errorResponseSchema.safeParse(error.data).data ?? {
    code: status === 429 ? 'rate_limited' : 'unreachable',
    message: `HTTP status ${status}`,
  };
  throw new BackendError(code, message, parseRetryAfterMs(headers.get('retry-after')));
}

export function createBackendClient(baseUrl: string, secureStorage: SecureStorage): BackendClient {
  assertBackendUrl(baseUrl);
  // Callers retry with their own backoff.
  const api = ky.create({ prefix: baseUrl, timeout: REQUEST_TIMEOUT_MS, retry: 0 });
  const runExclusive = createKeyedLock();

  /** Calls run one at a time, so that concurrent requests register one device. */
  function getDeviceToken(refusedToken: string | null): Promise<string> {
    return runExclusive(DEVICE_TOKEN_KEY, async () => {
      const storedToken = await secureStorage.getSecret(DEVICE_TOKEN_KEY);
      if (storedToken !== null && storedToken !== refusedToken) return storedToken;
      const { token } = await api.post('v1/devices').json(deviceTokenResponseSchema).catch(throwBackendError);
      await secureStorage.setSecret(DEVICE_TOKEN_KEY, token);
      return token;
    });
  }

  async function sendAuthorized<Result>(sendRequest: (options: Options) => Promise<Result>): Promise<Result> {
    const sendWithToken = (token: string): Promise<Result> =>
      sendRequest({ headers: { authorization: `Bearer ${token}` } }).catch(throwBackendError);
    const token = await getDeviceToken(null);
    try {
      return await sendWithToken(token);
    } catch (error) {
      if (!hasBackendErrorCode(error, 'invalid_token')) throw error;
      return sendWithToken(await getDeviceToken(token));
    }
  }

  return {
    baseUrl: baseUrl.replace(/\/+$/, ''),
    hasDeviceToken: async () => (await secureStorage.getSecret(DEVICE_TOKEN_KEY)) !== null,
    sendCommand: (path, options) =>
      sendAuthorized(async (authorization) => {
        const { status } = await api(path, { ...options, ...authorization });
        if (status !== 204) throw new Error(`${path} answered with HTTP status ${status}, expected 204`);
      }),
    requestJson: (path, schema, options) =>
      sendAuthorized((authorization) => api(path, { ...options, ...authorization }).json(schema)),
  };
}
