import { StorageError } from '../../../src/domain/files/storageError';
import type { SerializedError } from '../../fileServer/serializeError';

/** Sends bytes or a JSON array of arguments, and rejects with the server's `StorageError`. */
export async function postToFileServer(
  url: string,
  body: Uint8Array | unknown[],
  signal?: AbortSignal,
): Promise<Response> {
  const isBinary = body instanceof Uint8Array;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': isBinary ? 'application/octet-stream' : 'application/json' },
    body: isBinary ? new Blob([body as Uint8Array<ArrayBuffer>]) : JSON.stringify(body),
    signal,
  }).catch(throwTransportError);
  if (response.ok) return response;
  const { code, message } = (await response.json()) as SerializedError;
  throw new StorageError(code, message);
}

export async function callFileServer<Result>(url: string, ...parameters: unknown[]): Promise<Result> {
  const response = await postToFileServer(url, parameters);
  return ((await response.json()) as { result: Result }).result;
}

export function throwTransportError(error: Error): never {
  throw new StorageError(error.name === 'AbortError' ? 'cancelled' : 'inputOutput', error.message, {
    cause: error,
  });
}
