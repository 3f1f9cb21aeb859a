import { hasStorageErrorCode } from '../../domain/files/storageError';
import { createAuthorizationHeaders, type HubCredentials } from '../../domain/hub/hubHttp';
import {
  HUB_PROTOCOL_NAMES,
  HUB_PROTOCOLS,
  MAX_LISTING_BYTES,
  type HubProtocolName,
} from '../../domain/hub/hubProtocols';
import type { HubNetwork } from '../../services/hubNetwork';
import { HUB_LISTING_TIMEOUT_MS, HUB_REQUEST_TIMEOUT_MS } from '../sources/hubSource';

export type HubIdentity =
  | { status: 'identified'; protocol: HubProtocolName }
  | { status: 'passwordRequired' | 'unreachable' | 'notAHub' };

/** Asks the server at `url` for each protocol's identity. Never rejects. */
export async function identifyHub(
  hubNetwork: HubNetwork,
  url: string,
  credentials: HubCredentials | null,
): Promise<HubIdentity> {
  const headers = createAuthorizationHeaders(credentials);
  const { signal } = new AbortController();
  try {
    for (const protocol of HUB_PROTOCOL_NAMES) {
      const { identityPath, listingPath, isIdentifiedBy } = HUB_PROTOCOLS[protocol];
      const timeoutMs = identityPath === listingPath ? HUB_LISTING_TIMEOUT_MS : HUB_REQUEST_TIMEOUT_MS;
      const request = { url: `${url}/${identityPath}`, headers, timeoutMs, maxBodyBytes: MAX_LISTING_BYTES };
      const { status, text } = await hubNetwork.sendRequest({ ...request, method: 'GET' }, signal);
      if (status === 401) return { status: 'passwordRequired' };
      if (isIdentifiedBy(text)) return { status: 'identified', protocol };
    }
    return { status: 'notAHub' };
  } catch (error) {
    return { status: hasStorageErrorCode(error, 'sourceUnavailable') ? 'unreachable' : 'notAHub' };
  }
}
