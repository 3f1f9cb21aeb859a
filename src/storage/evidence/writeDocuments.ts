import { listSegmentsInRange } from '../../domain/evidence/evidenceSelection';
import { GENERATED_FILE_NAMES } from '../../domain/evidence/planEvidence';
import { renderSummary } from '../../domain/evidence/summary/renderSummary';
import {
  findTriggerInRange,
  type SummaryData,
  type SummaryPicture,
} from '../../domain/evidence/summary/summaryData';
import { generateTelemetryCsv, type TelemetryTable } from '../../domain/evidence/telemetryCsv';
import { readBytes } from '../../domain/files/byteSource';
import { throwIfCancelled } from '../../domain/files/transfer';
import { findClipAt, getClipTimeMs } from '../../domain/playback/clipSchedule';
import { convertEpochToLocalMs } from '../../domain/time/localTimestamp';
import { doRangesOverlap, isTimeInRange } from '../../domain/time/timeRange';
import type { ContainerFiles } from '../../services/containerFiles';
import { getServices } from '../../services/services';
import { getAnnotationsAtom } from '../edit/annotations';
import { readFromUri } from '../library/mediaAccess';
import { extractTemporaryFrame } from '../library/stills';
import { displayFormatAtom } from '../preferences/settings';
import type { StoreAccess } from '../storeAccess';
import { loadEventTrackAtom } from '../telemetry/eventTelemetry';

type DocumentInput = Omit<
  SummaryData,
  'track' | 'annotations' | 'picture' | 'format' | 'createdLocalMs' | 'appVersion'
>;

const PICTURE_WIDTH = 960;

/** Returns the trigger's frame, or the middle of the range, from a selected camera. */
async function extractPicture(
  store: StoreAccess,
  input: DocumentInput,
  signal: AbortSignal,
): Promise<SummaryPicture | null> {
  const { files } = getServices(store.get);
  const { timeline, range, cameras } = input;
  const eventTimeMs = Math.min(
    findTriggerInRange(input) ?? (range.startMs + range.endMs) / 2,
    range.endMs - 1,
  );
  const clips = cameras.flatMap((camera) => findClipAt(timeline, camera, eventTimeMs) ?? []);
  const clip = clips.find(({ camera }) => camera === timeline.triggerCamera) ?? clips[0];
  if (!clip) return null;
  const clipTimeMs = clip.firstFrameTimeMs + getClipTimeMs(clip, eventTimeMs);
  const path = await extractTemporaryFrame(store, { clip, clipTimeMs, maxWidth: PICTURE_WIDTH }, signal);
  if (!path) return null;
  try {
    const bytes = await readFromUri(files, files.getUri(path), (source) =>
      readBytes(source, 0, source.sizeBytes),
    );
    const jpegBase64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    return { jpegBase64, camera: clip.camera, eventTimeMs };
  } finally {
    await files.deletePath(path);
  }
}

async function writeTelemetryCsv(
  files: ContainerFiles,
  path: string,
  table: TelemetryTable,
  signal: AbortSignal,
): Promise<void> {
  const sink = await files.openByteSink(path);
  try {
    let offset = 0;
    for (const text of generateTelemetryCsv(table)) {
      throwIfCancelled(signal);
      const bytes = new TextEncoder().encode(text);
      await sink.writeBytes(offset, bytes);
      offset += bytes.length;
    }
  } finally {
    await sink.close();
  }
}

/** Writes the summary, and the telemetry if the range has any. Returns the names of the files. */
export async function writeDocuments(
  store: StoreAccess,
  input: DocumentInput,
  directoryPath: string,
  signal: AbortSignal,
): Promise<string[]> {
  const { clock, device, files } = getServices(store.get);
  const { timeline, range } = input;
  const segments = listSegmentsInRange(timeline, range);
  const segmentTrack = await store.set(loadEventTrackAtom, { ...timeline, segments }, signal);
  const data: SummaryData = {
    ...input,
    track: segmentTrack.filter(({ eventTimeMs }) => isTimeInRange(eventTimeMs, range)),
    annotations: store.get(getAnnotationsAtom(timeline)).filter((item) => doRangesOverlap(item, range)),
    picture: await extractPicture(store, input, signal),
    format: store.get(displayFormatAtom),
    createdLocalMs: convertEpochToLocalMs(clock.getEpochMs()),
    appVersion: device.appVersion,
  };
  const { summary, telemetry } = GENERATED_FILE_NAMES;
  await files.writeText(`${directoryPath}/${summary}`, renderSummary(data));
  if (data.track.length === 0) return [summary];
  await writeTelemetryCsv(files, `${directoryPath}/${telemetry}`, data, signal);
  return [summary, telemetry];
}
