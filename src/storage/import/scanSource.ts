import { createEventFinder } from '../../domain/import/eventFinder';
import {
  getListedKind,
  measureListedEvent,
  type ListedClip,
  type ListedEvent,
  type ListedSourceEvent,
} from '../../domain/import/listing';
import type { EventInfo } from '../../domain/recording/eventInfo';
import type { EventSummary } from '../../domain/recording/eventSummary';
import type { Category } from '../../domain/recording/fileNames';
import type { LocalTimestamp } from '../../domain/time/localTimestamp';
import { getServices } from '../../services/services';
import type { FootageSource } from '../sources/footageSource';
import type { StoreAccess } from '../storeAccess';
import { createLibraryMatcher } from './matchLibrary';
import { isFileEncrypted, readEventJson } from './sidecarFiles';

export type FoundEvent = {
  /** Unique among all scans, and the same when the source is scanned again. */
  key: string;
  rootId: string;
  kind: Category;
  startLocalTime: LocalTimestamp;
  /** An estimate from the names. */
  durationMs: number;
  /** Null for teslausb, whose listing has no sizes. */
  sizeBytes: number | null;
  /** Null for a cloud directory or a hub, whose event.json is read when its row is shown. */
  info: EventInfo | null;
  listedEvent: ListedEvent;
  /** These do not count as imported. */
  summariesWithoutFootage: readonly EventSummary[];
};

export type ScanFindings = {
  /** In the order found. */
  events: FoundEvent[];
  encryptedClipCount: number;
  /** Event directories that hold no clip. */
  emptyDirectoryCount: number;
  unreadableDirectoryCount: number;
};

/** Lists `source` and calls `onProgress` after each directory, always with the same growing object. */
export async function scanSource(
  store: StoreAccess,
  source: FootageSource,
  signal: AbortSignal,
  onProgress: (findings: ScanFindings) => void,
): Promise<ScanFindings> {
  const { files } = getServices(store.get);
  const { rootId, getLocalUri } = source;
  const finder = createEventFinder();
  const matchLibrary = createLibraryMatcher(store, source);
  const seenSignatures = new Set<string>();
  const findings: ScanFindings = {
    events: [],
    encryptedClipCount: 0,
    emptyDirectoryCount: 0,
    unreadableDirectoryCount: 0,
  };

  /** Clips are opened only beside an encrypted event.json: the owner may have decrypted the clips alone. */
  async function readLocalDetails(
    listed: ListedSourceEvent,
  ): Promise<{ info: EventInfo | null; clips: ListedClip[] }> {
    if (!getLocalUri || !listed.eventJson) return { info: null, clips: listed.clips };
    const { info, isEncrypted } = await readEventJson(files, await getLocalUri(listed.eventJson.filePath));
    if (!isEncrypted) return { info, clips: listed.clips };
    const clips: ListedClip[] = [];
    for (const clip of listed.clips) {
      if (!(await isFileEncrypted(files, await getLocalUri(clip.filePath)))) clips.push(clip);
    }
    return { info, clips };
  }

  async function addEvent(unreadEvent: ListedEvent): Promise<void> {
    const firstListed = unreadEvent[0] as ListedSourceEvent;
    const { info, clips } = await readLocalDetails(firstListed).catch(() => ({
      info: null,
      clips: firstListed.clips,
    }));
    findings.encryptedClipCount += firstListed.clips.length - clips.length;
    const [firstClip] = clips;
    if (!firstClip) return;
    const listedEvent = [{ ...firstListed, clips }, ...unreadEvent.slice(1)];
    const measures = measureListedEvent(listedEvent);
    const kind = getListedKind(firstListed.category, info);
    // A backup can hold the same event more than once.
    const signature = `${firstListed.id} ${kind} ${measures.sizeBytes} ${measures.durationMs} ${info !== null}`;
    if (seenSignatures.has(signature)) return;
    seenSignatures.add(signature);
    findings.events.push({
      ...measures,
      key: `${rootId}/${firstClip.filePath}`,
      rootId,
      kind,
      info,
      listedEvent,
      summariesWithoutFootage: await matchLibrary(listedEvent),
    });
  }

  await source.listDirectories(
    {
      async onDirectory(directory) {
        const { events, encryptedClipCount, emptyDirectoryCount } = finder.addDirectory(directory);
        findings.encryptedClipCount += encryptedClipCount;
        findings.emptyDirectoryCount += emptyDirectoryCount;
        for (const event of events) await addEvent(event);
        onProgress(findings);
      },
      onUnreadableDirectory: () => void (findings.unreadableDirectoryCount += 1),
    },
    signal,
  );
  for (const event of finder.finish()) await addEvent(event);
  return findings;
}
