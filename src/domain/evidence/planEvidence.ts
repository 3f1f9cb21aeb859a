import { sumBy } from '../collections/sumBy';
import { estimateOutputBytes, type ExportQuality } from '../export/exportQuality';
import { CONTAINER_ROOT_ID, type FileLocation } from '../files/fileLocation';
import { getFileName } from '../files/filePath';
import type { EventInfo } from '../recording/eventInfo';
import type { EventTimeline, TimelineSegment } from '../recording/eventTimeline';
import { EVENT_JSON_FILE_NAME } from '../recording/fileNames';
import { getPlayedFile, type Manifest, type StoredClip } from '../recording/manifest';
import { listSegmentsInRange, type EvidenceSelection } from './evidenceSelection';

export const GENERATED_FILE_NAMES = {
  summary: 'summary.html',
  telemetry: 'telemetry.csv',
  viewingCopy: 'viewing-copy.mp4',
  checksums: 'SHA256SUMS.txt',
} as const;

export const VIEWING_COPY_QUALITY: ExportQuality = { resolution: '1080p', frameRate: 30 };

/** A stored file that the package holds a byte-identical copy of. */
export type EvidenceFile = {
  role: 'original' | 'damagedOriginal' | 'repairedCopy' | 'eventJson';
  archivePath: string;
  location: FileLocation;
  /** Null where the library has not recorded it. */
  sizeBytes: number | null;
};

export type EvidencePlan = {
  segments: TimelineSegment[];
  files: EvidenceFile[];
  origins: Manifest['origin'][];
  /** The event.json of the selected part of the event, or else that of another part. */
  info: EventInfo | null;
  /** The size of the ZIP file. */
  estimatedBytes: number;
  /** The files and their ZIP file exist at the same time. */
  requiredBytes: number;
};

/** For a hub's clip that is not downloaded yet. */
const TYPICAL_CLIP_BYTES = 50e6;
const SUMMARY_BYTES = 100e3;
const TELEMETRY_BYTES_PER_MS = 4.5;

function listClipFiles(clip: StoredClip, subdirectory: string): EvidenceFile[] {
  const { location, sizeBytes, probe, repairedCopy } = clip;
  const original: EvidenceFile = {
    role: probe?.status === 'damaged' ? 'damagedOriginal' : 'original',
    archivePath: `originals/${subdirectory}${getFileName(location.filePath)}`,
    location,
    sizeBytes: probe === null && sizeBytes === 0 ? null : sizeBytes,
  };
  if (!repairedCopy) return [original];
  const archivePath = `repaired/${subdirectory}${getFileName(repairedCopy.filePath)}`;
  return [original, { role: 'repairedCopy', archivePath, ...getPlayedFile(clip) }];
}

function listEventJsonFiles({ eventJsonPath }: Manifest, subdirectory: string): EvidenceFile[] {
  if (eventJsonPath === null) return [];
  const location = { rootId: CONTAINER_ROOT_ID, filePath: eventJsonPath };
  const archivePath = `originals/${subdirectory}${EVENT_JSON_FILE_NAME}`;
  return [{ role: 'eventJson', archivePath, location, sizeBytes: null }];
}

export function estimateFileBytes({ role, sizeBytes }: EvidenceFile): number {
  return sizeBytes ?? (role === 'eventJson' ? 0 : TYPICAL_CLIP_BYTES);
}

export function estimateViewingCopyBytes({ range }: Pick<EvidenceSelection, 'range'>): number {
  return estimateOutputBytes(VIEWING_COPY_QUALITY, range.endMs - range.startMs);
}

export function countOriginalClips(files: readonly EvidenceFile[]): number {
  return files.filter(({ role }) => role === 'original' || role === 'damagedOriginal').length;
}

/** Lists the whole clips that overlap the selection: a cut clip would no longer be an original. */
export function planEvidence(
  timeline: EventTimeline,
  manifests: readonly Manifest[],
  selection: EvidenceSelection,
): EvidencePlan {
  const { range, cameras, hasViewingCopy } = selection;
  const segments = listSegmentsInRange(timeline, range);
  const selectedManifests = manifests.filter(({ id }) => segments.some((item) => item.sourceEventId === id));
  const describedManifest = [...selectedManifests, ...manifests].find(({ info }) => info !== null);
  const includedManifests = manifests.filter(
    (manifest) => manifest === describedManifest || selectedManifests.includes(manifest),
  );
  const hasNameCollision = includedManifests.filter(({ eventJsonPath }) => eventJsonPath).length > 1;

  const files = includedManifests.flatMap((manifest) => {
    const subdirectory = hasNameCollision ? `${manifest.id}/` : '';
    const timestamps = new Set(
      segments.filter(({ sourceEventId }) => sourceEventId === manifest.id).map(({ timestamp }) => timestamp),
    );
    const clipFiles = manifest.clips
      .filter(({ camera, segmentTimestamp }) => cameras.includes(camera) && timestamps.has(segmentTimestamp))
      .flatMap((clip) => listClipFiles(clip, subdirectory));
    return [...clipFiles, ...listEventJsonFiles(manifest, subdirectory)];
  });

  const estimatedBytes =
    sumBy(files, estimateFileBytes) +
    SUMMARY_BYTES +
    Math.round((range.endMs - range.startMs) * TELEMETRY_BYTES_PER_MS) +
    (hasViewingCopy ? estimateViewingCopyBytes(selection) : 0);
  return {
    segments,
    files,
    origins: selectedManifests.map(({ origin }) => origin),
    info: describedManifest?.info ?? null,
    estimatedBytes,
    requiredBytes: 2 * estimatedBytes,
  };
}
