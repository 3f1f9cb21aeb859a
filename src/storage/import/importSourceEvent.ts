import { getListedKind, type ListedFile, type ListedSourceEvent } from '../../domain/import/listing';
import {
  canBeDifferentRecording,
  indexClips,
  isDifferentRecording,
  shouldReplaceClip,
  sortByMatch,
} from '../../domain/import/reimportRules';
import { MAX_EVENT_JSON_BYTES } from '../../domain/recording/eventInfo';
import { getClipKey, isClipCopied, type Manifest, type StoredClip } from '../../domain/recording/manifest';
import { createVariantId } from '../../domain/recording/sourceEventId';
import { getServices } from '../../services/services';
import { hasContainerCopy } from '../library/findAbsentFiles';
import { readManifestsByBaseId } from '../library/manifests';
import type { FootageSource } from '../sources/footageSource';
import { getSourceName } from '../sources/getSource';
import type { StoreAccess } from '../storeAccess';
import { commitSourceEvent } from './commitSourceEvent';
import { createFileAcquirer, type FileAcquirer, type ImportOptions } from './fileAcquirer';
import { isFileEncrypted, MAX_THUMBNAIL_BYTES, readEventJson } from './sidecarFiles';

export type ClipCounts = {
  damagedClipCount: number;
  encryptedClipCount: number;
  unreadableClipCount: number;
};

type Target = { id: string; stored: Manifest | null };
type Sidecars = Pick<Manifest, 'info' | 'eventJsonPath' | 'thumbnailPath'>;

/** Returns the listed clips as links, without those that have vanished. */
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

async function findConflictingClip(
  acquirer: FileAcquirer,
  manifest: Manifest,
  linkedClips: readonly StoredClip[],
): Promise<StoredClip | null> {
  const storedClips = indexClips(manifest);
  for (const linkedClip of linkedClips) {
    const storedClip = storedClips.get(getClipKey(linkedClip));
    if (!storedClip || !canBeDifferentRecording(storedClip, linkedClip)) continue;
    const clip = await acquirer.acquireClip(linkedClip);
    if (clip && isDifferentRecording(storedClip, clip)) return clip;
  }
  return null;
}

/** Finds the stored source event that is the same recording, or an id that no other recording has. */
async function chooseTarget(
  acquirer: FileAcquirer,
  listed: ListedSourceEvent,
  linkedClips: readonly StoredClip[],
  manifests: readonly Manifest[],
): Promise<Target> {
  let conflictingBytes = 0;
  for (const manifest of sortByMatch(manifests, listed.clips)) {
    const conflictingClip = await findConflictingClip(acquirer, manifest, linkedClips);
    if (!conflictingClip) return { id: manifest.id, stored: manifest };
    conflictingBytes = conflictingClip.sizeBytes;
  }
  let { id } = listed;
  while (manifests.some((manifest) => manifest.id === id)) id = createVariantId(id, conflictingBytes);
  return { id, stored: null };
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
  const counts = { damagedClipCount: 0, encryptedClipCount: 0, unreadableClipCount: 0 };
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
  const acquirer = createFileAcquirer(getServices(store.get).files, source, options);
  const linkedClips = await linkClips(acquirer, source.rootId, listed);
  const manifests = readManifestsByBaseId(store.get, listed.id);
  const { id, stored } = await chooseTarget(acquirer, listed, linkedClips, manifests);
  const { clips, counts } = await acquireClips(store, acquirer, linkedClips, stored, options);
  const sidecars = await acquireSidecars(store, acquirer, listed, stored);
  const kind = stored?.kind ?? getListedKind(listed.category, sidecars.info);
  const origin = { kind: source.kind, name: getSourceName(store.get, source.rootId) };
  await commitSourceEvent(store, { id, kind, origin, clips, ...sidecars }, precedingSourceId);
  const vanishedCount = listed.clips.length - linkedClips.length;
  return { id, counts: { ...counts, unreadableClipCount: counts.unreadableClipCount + vanishedCount } };
}
