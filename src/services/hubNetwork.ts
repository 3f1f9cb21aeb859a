import type { TransferOptions } from '../domain/files/fileLocation';

export type HubRequest = { url: string; headers: Record<string, string> };

export type HubTextRequest = HubRequest & {
  method: 'GET' | 'HEAD';
  /** Covers the headers and the whole body. */
  timeoutMs: number;
  maxBodyBytes: number;
};

/** `text` is empty unless the request was a GET that got the status 200. */
export type HubResponse = { status: number; contentLength: number | null; text: string };

/** An HTTP server on the local network, which may or may not be a hub. */
export type HubCandidate = { url: string; name: string };

/** HTTP and discovery on the local network. Every failure is a `StorageError`. */
export interface HubNetwork {
  /** Can show the system's local-network prompt. Resolves to false only if the permission is denied. */
  requestPermission(): Promise<boolean>;
  /** Reports candidates for a few seconds, then resolves. */
  discoverCandidates(onCandidate: (candidate: HubCandidate) => void): Promise<void>;
  /**
   * Resolves for every HTTP status and follows no redirect. Rejects with `sourceUnavailable` if there is no
   * complete response in time, and with `inputOutput` if the body exceeds `maxBodyBytes`.
   */
  sendRequest(request: HubTextRequest, signal: AbortSignal): Promise<HubResponse>;
  /**
   * Writes the body to a container path whose parent directory exists, in bounded memory. Rejects with
   * `createStatusError` for a status other than 200, and with `sourceUnavailable` if the connection fails.
   */
  downloadFile(request: HubRequest, destinationPath: string, options: TransferOptions): Promise<void>;
}
