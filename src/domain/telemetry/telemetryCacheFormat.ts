import { createDataView } from '../mp4/boxes';
import { CAMERAS } from '../recording/camera';
import type { TimelineSegment } from '../recording/eventTimeline';
import type { AssistState, Gear, TelemetrySample, TelemetryTrack } from './telemetrySample';

// A file holds one segment: the version, the sample count, the size of each camera's readable clip, then one
// record for each sample. The sizes make the file stale when a clip is added, replaced or repaired, which are
// also the only changes that move a sample within its segment.

/** Increase it with every change of this layout or of the decoded values. */
const CACHE_VERSION = 1;

const COUNT_OFFSET = 4;
const CLIP_SIZES_OFFSET = 8;
const HEADER_BYTES = CLIP_SIZES_OFFSET + 8 * CAMERAS.length;
const RECORD_BYTES = 69;

const GEARS: readonly Gear[] = ['P', 'R', 'N', 'D'];
const ASSIST_STATES: readonly AssistState[] = ['off', 'autosteer', 'selfDriving', 'cruiseControl'];

function getClipSizes(segment: TimelineSegment): number[] {
  return CAMERAS.map((camera) => segment.clips[camera]).map((clip) =>
    clip?.status === 'ok' ? clip.sizeBytes : 0,
  );
}

export function encodeTelemetryCache(segment: TimelineSegment, samples: TelemetryTrack): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES + samples.length * RECORD_BYTES);
  const view = createDataView(bytes);
  view.setUint32(0, CACHE_VERSION);
  view.setUint32(COUNT_OFFSET, samples.length);
  getClipSizes(segment).forEach((sizeBytes, index) =>
    view.setFloat64(CLIP_SIZES_OFFSET + 8 * index, sizeBytes),
  );

  samples.forEach((sample, index) => {
    const offset = HEADER_BYTES + index * RECORD_BYTES;
    const switches =
      +sample.isReversing | (+sample.brake << 1) | (+sample.blinkerL << 2) | (+sample.blinkerR << 3);
    const states = (GEARS.indexOf(sample.gear) << 4) | (ASSIST_STATES.indexOf(sample.assistState) << 6);
    view.setUint8(offset, switches | states);
    view.setUint32(offset + 1, sample.eventTimeMs - segment.startMs);
    view.setFloat32(offset + 5, sample.steeringDeg);
    view.setFloat32(offset + 9, sample.accelPct);
    view.setFloat64(offset + 13, sample.speedKph);
    view.setFloat64(offset + 21, sample.lat ?? 0);
    view.setFloat64(offset + 29, sample.lon ?? 0);
    view.setFloat64(offset + 37, sample.headingDeg);
    view.setFloat64(offset + 45, sample.ax);
    view.setFloat64(offset + 53, sample.ay);
    view.setFloat64(offset + 61, sample.az);
  });
  return bytes;
}

/** Returns null if `bytes` are incomplete, of another version, or describe other clips than `segment` has. */
export function decodeTelemetryCache(segment: TimelineSegment, bytes: Uint8Array): TelemetryTrack | null {
  const view = createDataView(bytes);
  const isCurrent =
    bytes.length >= HEADER_BYTES &&
    view.getUint32(0) === CACHE_VERSION &&
    bytes.length === HEADER_BYTES + view.getUint32(COUNT_OFFSET) * RECORD_BYTES &&
    getClipSizes(segment).every(
      (sizeBytes, index) => sizeBytes === view.getFloat64(CLIP_SIZES_OFFSET + 8 * index),
    );
  if (!isCurrent) return null;

  const samples: TelemetrySample[] = [];
  for (let offset = HEADER_BYTES; offset < bytes.length; offset += RECORD_BYTES) {
    const flags = view.getUint8(offset);
    const lat = view.getFloat64(offset + 21);
    const lon = view.getFloat64(offset + 29);
    const hasPosition = lat !== 0 || lon !== 0;
    samples.push({
      eventTimeMs: segment.startMs + view.getUint32(offset + 1),
      speedKph: view.getFloat64(offset + 13),
      isReversing: (flags & 1) !== 0,
      steeringDeg: view.getFloat32(offset + 5),
      brake: (flags & 2) !== 0,
      accelPct: view.getFloat32(offset + 9),
      gear: GEARS[(flags >> 4) & 3] as Gear,
      blinkerL: (flags & 4) !== 0,
      blinkerR: (flags & 8) !== 0,
      assistState: ASSIST_STATES[flags >> 6] as AssistState,
      lat: hasPosition ? lat : null,
      lon: hasPosition ? lon : null,
      headingDeg: view.getFloat64(offset + 37),
      ax: view.getFloat64(offset + 45),
      ay: view.getFloat64(offset + 53),
      az: view.getFloat64(offset + 61),
    });
  }
  return samples;
}
