import ky from 'ky';
import { StorageError } from '../../domain/files/storageError';
import { runWithChildController, throwIfCancelled } from '../../domain/files/transfer';
import type { HubResponse, HubTextRequest } from '../../services/hubNetwork';

// React Native's `Request` drops `redirect`, so the option goes to `fetch` itself.
const client = ky.create({
  retry: 0,
  timeout: false,
  throwHttpErrors: false,
  fetch: (request, init) => fetch(request, { ...init, redirect: 'manual' }),
});

/** ky's `maxResponseSize` builds a `Response` from a stream, which React Native's cannot do. */
async function readBoundedText(response: Response, maxBodyBytes: number): Promise<string> {
  const reader = response.body?.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let bodyBytes = 0;
  for (let chunk = await reader?.read(); chunk && !chunk.done; chunk = await reader?.read()) {
    bodyBytes += chunk.value.length;
    if (bodyBytes > maxBodyBytes)
      throw new StorageError('inputOutput', `the body exceeds maxBodyBytes ${maxBodyBytes}`);
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text;
}

export function sendHubRequest(request: HubTextRequest, signal: AbortSignal): Promise<HubResponse> {
  const { url, method, headers, timeoutMs, maxBodyBytes } = request;
  return runWithChildController(signal, async (controller) => {
    const timeout = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await client(url, { method, headers, signal: controller.signal });
      const lengthText = response.headers.get('content-length') ?? '';
      return {
        status: response.status,
        contentLength: /^\d{1,12}$/.test(lengthText) ? Number(lengthText) : null,
        text:
          method === 'GET' && response.status === 200 ? await readBoundedText(response, maxBodyBytes) : '',
      };
    } catch (error) {
      throwIfCancelled(signal);
      if (error instanceof StorageError) throw error;
      throw new StorageError('sourceUnavailable', `${method} ${url} failed within timeoutMs ${timeoutMs}`, {
        cause: error,
      });
    } finally {
      clearTimeout(timeout);
      // Releases the connection of a body that was not read to its end.
      controller.abort();
    }
  });
}
