import { atom, type Atom, type PrimitiveAtom } from 'jotai';
import { atomFamily } from 'jotai-family';
import type { StorageErrorCode } from '../../domain/files/storageError';
import { getStorageErrorCode } from '../../domain/files/transfer';
import type { SourceKind } from '../../domain/recording/eventSummary';
import { getRootKind } from '../../domain/recording/sourceRootId';
import { getServices } from '../../services/services';
import { getListUpdateIntervalMs } from '../library/eventSummaries';
import { directoryRoots, saveDirectoryRoot, type DirectoryKind } from '../sources/directoryRoots';
import { getSource, getSourceName } from '../sources/getSource';
import type { StoreAccess } from '../storeAccess';
import { toScannedEvent, type ScannedEvent } from './scannedEvents';
import { scanSource, type FoundEvent, type ScanFindings } from './scanSource';

export type { ScannedEvent };

export type Scan = Omit<ScanFindings, 'events'> & {
  status: 'idle' | 'scanning' | 'completed' | 'failed';
  rootId: string | null;
  sourceName: string;
  /** Newest first. */
  events: ScannedEvent[];
  /** Set if the status is `failed`. */
  errorCode: StorageErrorCode | null;
};

type ScanState = Omit<Scan, 'events'> & { events: FoundEvent[]; controller: AbortController | null };

const IDLE_STATE: ScanState = {
  status: 'idle',
  rootId: null,
  sourceName: '',
  events: [],
  encryptedClipCount: 0,
  emptyDirectoryCount: 0,
  unreadableDirectoryCount: 0,
  errorCode: null,
  controller: null,
};

const getScanStateAtom: (kind: SourceKind) => PrimitiveAtom<ScanState> = atomFamily(() => atom(IDLE_STATE));

/** The latest scan of each kind of source. Its events' `importStatus` follows the library. */
export const getScanAtom: (kind: SourceKind) => Atom<Scan> = atomFamily((kind: SourceKind) =>
  atom((get) => {
    const state = get(getScanStateAtom(kind));
    return { ...state, events: state.events.map((event) => toScannedEvent(get, event)) };
  }),
);

function compareNewestFirst(first: FoundEvent, second: FoundEvent): number {
  return (
    Number(first.startLocalTime < second.startLocalTime) -
    Number(first.startLocalTime > second.startLocalTime)
  );
}

/** Stops the scan of that kind and discards its events. */
export const clearScanAtom = atom(null, (get, set, kind: SourceKind) => {
  get(getScanStateAtom(kind)).controller?.abort();
  set(getScanStateAtom(kind), IDLE_STATE);
});

/** Replaces the current scan of the source's kind. Never rejects: the scan holds the result. */
export async function runScan(store: StoreAccess, kind: SourceKind, rootId: string): Promise<void> {
  const { get, set } = store;
  const { clock } = getServices(get);
  const stateAtom = getScanStateAtom(kind);
  const controller = new AbortController();
  let nextPublishMs = 0;

  function updateState(changes: Partial<ScanState>): void {
    if (!controller.signal.aborted) set(stateAtom, { ...get(stateAtom), ...changes });
  }

  function publishFindings(findings: ScanFindings, status: Scan['status']): void {
    updateState({ ...findings, status, events: [...findings.events].sort(compareNewestFirst) });
    nextPublishMs = clock.getMonotonicMs() + getListUpdateIntervalMs(findings.events.length);
  }

  set(clearScanAtom, kind);
  updateState({ status: 'scanning', rootId, sourceName: getSourceName(get, rootId), controller });
  try {
    const findings = await scanSource(
      store,
      getSource(store, rootId),
      controller.signal,
      (currentFindings) => {
        const isDue = currentFindings.events.length > 0 && clock.getMonotonicMs() >= nextPublishMs;
        if (isDue) publishFindings(currentFindings, 'scanning');
      },
    );
    publishFindings(findings, 'completed');
  } catch (error) {
    updateState({ status: 'failed', errorCode: getStorageErrorCode(error) });
  }
}

/** Opens the picker and scans the chosen directory. Resolves to false if the picker is dismissed. Never rejects. */
export const pickDirectoryAtom = atom(null, async (get, set, kind: DirectoryKind): Promise<boolean> => {
  try {
    const directory = await getServices(get).externalStorage.pickDirectory();
    if (!directory) return false;
    await runScan({ get, set }, kind, saveDirectoryRoot({ get, set }, kind, directory).id);
  } catch (error) {
    set(clearScanAtom, kind);
    set(getScanStateAtom(kind), { ...IDLE_STATE, status: 'failed', errorCode: getStorageErrorCode(error) });
  }
  return true;
});

/** The `rootId` of the directory of that kind that was picked last, also in an earlier launch. */
export const getLatestRootIdAtom: (kind: SourceKind) => Atom<string | null> = atomFamily((kind: SourceKind) =>
  atom((get) => {
    const roots = get(directoryRoots.allRecordsAtom).filter((root) => getRootKind(root.id) === kind);
    return roots.sort((first, second) => second.pickedAt - first.pickedAt)[0]?.id ?? null;
  }),
);

/** Scans the current source again, or else the directory that was picked last. */
export const rescanAtom = atom(null, async (get, set, kind: SourceKind): Promise<void> => {
  const rootId = get(getScanStateAtom(kind)).rootId ?? get(getLatestRootIdAtom(kind));
  if (rootId) await runScan({ get, set }, kind, rootId);
});
