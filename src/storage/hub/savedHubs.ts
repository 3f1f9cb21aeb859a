import { atom, type Getter } from 'jotai';
import { z } from 'zod';
import type { HubCredentials } from '../../domain/hub/hubHttp';
import { HUB_PROTOCOL_NAMES } from '../../domain/hub/hubProtocols';
import { getServices } from '../../services/services';
import { createRecordCollection } from '../records/recordCollection';

const savedHubSchema = z.object({
  /** The `rootId` of the files on this hub. */
  id: z.string(),
  name: z.string(),
  /** An origin, without a trailing slash. */
  url: z.string(),
  protocol: z.enum(HUB_PROTOCOL_NAMES),
  /** Epoch milliseconds of the hub's last answer. */
  lastSeenAt: z.number(),
});

export type SavedHub = z.infer<typeof savedHubSchema>;

export const hubRecords = createRecordCollection({ name: 'hub', schema: savedHubSchema });

/** The most recently seen first. */
export const savedHubsAtom = atom((get) =>
  [...get(hubRecords.allRecordsAtom)].sort((first, second) => second.lastSeenAt - first.lastSeenAt),
);

function getCredentialsKey(hubId: string): string {
  return `hubCredentials.${hubId}`;
}

export async function readHubCredentials(get: Getter, hubId: string): Promise<HubCredentials | null> {
  const text = await getServices(get).secureStorage.getSecret(getCredentialsKey(hubId));
  return text === null ? null : (JSON.parse(text) as HubCredentials);
}

/** Null deletes them. */
export function writeHubCredentials(
  get: Getter,
  hubId: string,
  credentials: HubCredentials | null,
): Promise<void> {
  const { secureStorage } = getServices(get);
  const key = getCredentialsKey(hubId);
  return credentials
    ? secureStorage.setSecret(key, JSON.stringify(credentials))
    : secureStorage.deleteSecret(key);
}
