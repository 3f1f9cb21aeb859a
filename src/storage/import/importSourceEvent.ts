import { getListedKind, type ListedFile, type ListedSourceEvent } from '../../domain/import/listing';
import { indexClips, shouldReplaceClip } from '../../domain/import/reimportRules';
import { MAX_EVENT_JSON_BYTES } from '../../domain/recording/eventInfo';
import { getClipKey, isClipCopied, type Manifest, type StoredClip } from '../../domain/recording/manifest';
import { getServices } from '../../services/services';
import { hasContainerCopy } from '../library/findAbsentFiles';
import { readManifestsByBaseId } from '../library/manifests';
import type { FootageSource } from '../sources/footageSource';
import { getSourceName } from '../sources/getSource';
import type { StoreAccess } from '../storeAccess';
import { chooseTarget } from './chooseTarget';
import { commitSourceEvent } from './commitSourceEvent';
import { createFileAcquirer, type FileAcquirer, type ImportOptions } from './fileAcquirer';
import { isFileEncrypted, MAX_THUMBNAIL_BYTES, readEventJson } from './sidecarFiles';

export type ClipCounts = {
  damagedClipCount: number;
  encryptedClipCount: number;
  unreadableClipCount: number;
};

const ZERO_COUNTS: ClipCounts = { damagedClipCount: 0, encryptedClipCount: 0, unreadableClipCount: 0 };

type Sidecars = Pick<Manifest, 'info' | 'eventJsonPath' | 'thumbnailPath'>;

/** Returns the listed clips as links, without those that are missing. */
async function linkClips(
  acquirer: FileAcquirer,
  rootId: string,
  listed: ListedSourceEvent,
): Promise<StoredClip[]> {
  const linkedClips: StoredClip[] = [];
  for (const { filePath, sizeBytes, ...clipName } of listed.clips) {
    const file = await acquirer.resolveSize({ filePath, sizeBytes });
    if (!file) continue;
    const probe = file.sizeBytes === 0 ? ({ status: 'damaged' } as const) : null;
    linkedClips.push({
      ...clipName,
      location: { rootId, filePath },
      sizeBytes: file.sizeBytes,
      probe,
      repairedCopy: null,
    });
  }
  return linkedClips;
}

/** Returns the clips to add or replace, and counts those that cannot be played. */
async function acquireClips(
  store: StoreAccess,
  acquirer: FileAcquirer,
  linkedClips: readonly StoredClip[],
  stored: Manifest | null,
  { mode, shouldProbeLinks = false, onBytes }: ImportOptions,
): Promise<{ clips: StoredClip[]; counts: ClipCounts }> {
  const storedClips = indexClips(stored);
  const clips: StoredClip[] = [];
  const counts = { ...ZERO_COUNTS };
  for (const linkedClip of linkedClips) {
    const storedClip = storedClips.get(getClipKey(linkedClip));
    const hasCopy = storedClip !== undefined && (await hasContainerCopy(store, storedClip));
    if (hasCopy && storedClip.probe?.status === 'ok') {
      onBytes(linkedClip.sizeBytes, false);
      continue;
    }
    const isSameSize = storedClip?.sizeBytes === linkedClip.sizeBytes;
    const needsProbe = mode === 'copy' || shouldProbeLinks || (storedClip !== undefined && !isSameSize);
    const clip = needsProbe ? await acquirer.acquireClip(linkedClip) : linkedClip;
    if (!clip) counts.unreadableClipCount += 1;
    if (clip?.probe?.status === 'damaged') counts.damagedClipCount += 1;
    if (clip?.probe?.status === 'encrypted') counts.encryptedClipCount += 1;
    if (!clip || clip.probe?.status === 'encrypted') continue;
    const hasLostFile = storedClip !== undefined && isClipCopied(storedClip) && !hasCopy;
    if (storedClip && !hasLostFile && !shouldReplaceClip(storedClip, clip)) continue;
    const isSameFile = storedClip && isSameSize && !hasLostFile && clip.probe?.status !== 'ok';
    clips.push(
      isSameFile
        ? { ...clip, probe: clip.probe ?? storedClip.probe, repairedCopy: storedClip.repairedCopy }
        : clip,
    );
  }
  return { clips, counts };
}

async function acquireSidecars(
  store: StoreAccess,
  acquirer: FileAcquirer,
  listed: ListedSourceEvent,
  stored: Manifest | null,
): Promise<Sidecars> {
  const { files } = getServices(store.get);

  async function stageMissingFile(
    file: ListedFile | null,
    storedPath: string | null,
    maxBytes: number,
  ): Promise<string | null> {
    if (!file || (storedPath && (await files.getFileSize(storedPath)) !== null)) return null;
    const sourceFile = await acquirer.resolveSize(file);
    const isUsable = sourceFile && sourceFile.sizeBytes > 0 && sourceFile.sizeBytes <= maxBytes;
    const stagedPath = isUsable ? await acquirer.stageFile(sourceFile) : null;
    return stagedPath && !(await isFileEncrypted(files, files.getUri(stagedPath))) ? stagedPath : null;
  }

  const readableJsonPath = stored?.info ? stored.eventJsonPath : null;
  const eventJsonPath = await stageMissingFile(listed.eventJson, readableJsonPath, MAX_EVENT_JSON_BYTES);
  return {
    info: eventJsonPath ? (await readEventJson(files, files.getUri(eventJsonPath))).info : null,
    eventJsonPath,
    thumbnailPath: await stageMissingFile(
      listed.thumbnail,
      stored?.thumbnailPath ?? null,
      MAX_THUMBNAIL_BYTES,
    ),
  };
}

/** Copies or links what the library lacks of `listed`. Nothing is stored unless every file was handled. */
export async function importSourceEvent(
  store: StoreAccess,
  source: FootageSource,
  listed: ListedSourceEvent,
  precedingSourceId: string | null,
  options: ImportOptions,
): Promise<{ id: string; counts: ClipCounts }> {
  if (options.isLimitedToLibrary && readManifestsByBaseId(store.get, listed.id).length === 0)
    return { id: listed.id, counts: ZERO_COUNTS };
  const acquirer = createFileAcquirer(getServices(store.get).files, source, options);
  const linkedClips = await linkClips(acquirer, source.rootId, listed);
  const { id, stored } = await chooseTarget(store, acquirer, listed, linkedClips, options.signal);
  const { clips, counts } = await acquireClips(store, acquirer, linkedClips, stored, options);
  const sidecars = await acquireSidecars(store, acquirer, listed, stored);
  const kind = listed.category ?? stored?.kind ?? getListedKind(null, sidecars.info);
  const origin = { kind: source.kind, name: getSourceName(store.get, source.rootId) };
  const addition = { id, kind, origin, clips, ...sidecars, isIncremental: stored !== null };
  await commitSourceEvent(store, addition, precedingSourceId);
  const missingCount = listed.clips.length - linkedClips.length;
  return { id, counts: { ...counts, unreadableClipCount: counts.unreadableClipCount + missingCount } };
}
