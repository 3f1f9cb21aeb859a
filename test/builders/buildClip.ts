import type { Size } from '../../src/domain/math/geometry';
import type { Camera } from '../../src/domain/recording/camera';
import type { TelemetrySample } from '../../src/domain/telemetry/telemetrySample';
import { buildSample } from './buildTelemetry';
import { encodeKeyFrame, encodeParameterSets, encodePredictedFrame } from './clip/encodeH264';
import { buildTelemetryNalUnit, encodeTelemetryMessage } from './clip/encodeTelemetry';
import { CAMERA_FILL_COLORS, encodeCodeBits, PICTURE_SIZE } from './clip/pictureLayout';
import { encodeUint32, writeMp4, type Mp4Layout } from './clip/writeMp4';

/** Returns the fields that differ from `buildSample`, or null for a frame without telemetry. */
export type TelemetryScript = (eventTimeMs: number) => Partial<TelemetrySample> | null;

export type ClipOptions = Mp4Layout & {
  camera?: Camera;
  durationMs?: number;
  /** The event time that the first picture shows. */
  startEventTimeMs?: number;
  /** Nominal frames per second. */
  frameRate?: number;
  /** True moves each frame by up to 3 ms from the nominal grid, as the car does. */
  isFrameRateVariable?: boolean;
  telemetry?: TelemetryScript;
  creationEpochMs?: number | null;
  /** Multiples of 16, at least 144. */
  size?: Size;
  /** Clockwise. */
  rotationDeg?: 0 | 90 | 180 | 270;
  /** Adds an AAC track of noise. */
  hasAudio?: boolean;
  /** Repeats the SPS and PPS at the start of each key frame. */
  hasInBandParameterSets?: boolean;
  /** NAL units that precede the telemetry in every frame. */
  leadingNalUnits?: number[][];
  /** Filler data after each slice, for a clip of realistic size. */
  paddingBytesPerFrame?: number;
  /** `noMoov` is what a power loss leaves: every frame in an `mdat` box of size 0. */
  damage?: 'empty' | 'noMoov' | 'encrypted';
};

const FRAME_JITTER_MS = [0, 2, -1, 3, 0, -3, 1, -2, 2, 0, -1];
const FILLER_NAL_HEADER = 0x0c;

/** Returns the clip time of every frame, in whole milliseconds. */
function listFrameTimesMs({ durationMs = 2000, frameRate = 36, isFrameRateVariable = true }: ClipOptions) {
  return Array.from({ length: Math.max(1, Math.round((durationMs * frameRate) / 1000)) }, (_, index) => {
    const jitterMs = isFrameRateVariable ? FRAME_JITTER_MS[index % FRAME_JITTER_MS.length]! : 0;
    return Math.round((index * 1000) / frameRate) + jitterMs;
  });
}

/** Returns a file with the header that the car gives an encrypted clip, event.json or thumb.png. */
export function buildEncryptedFile() {
  const header = encodeUint32(0, 0x2000, 0x12345678, 0x12345678 ^ 0x3c81b7f5, 0x03000002, 0x1000);
  return Buffer.concat([header, Buffer.alloc(0x2000, 0xa5)]);
}

function joinNalUnits(nalUnits: ArrayLike<number>[]) {
  const bytes = Buffer.allocUnsafe(nalUnits.reduce((sum, nalUnit) => sum + 4 + nalUnit.length, 0));
  let offset = 0;
  for (const nalUnit of nalUnits) {
    offset = bytes.writeUInt32BE(nalUnit.length, offset);
    bytes.set(nalUnit, offset);
    offset += nalUnit.length;
  }
  return bytes;
}

function buildFillerNalUnit(lengthBytes: number) {
  return Buffer.concat([Buffer.of(FILLER_NAL_HEADER), Buffer.alloc(lengthBytes, 0xff), Buffer.of(0x80)]);
}

/**
 * Returns a decodable H.264 clip in the car's format, with a key frame each second. `readPictureCode` reads
 * the camera and the event time back from any of its pictures.
 */
export function buildClip(options: ClipOptions = {}): Buffer {
  if (options.damage === 'empty') return Buffer.alloc(0);
  if (options.damage === 'encrypted') return buildEncryptedFile();
  const { camera = 'front', durationMs = 2000, startEventTimeMs = 0, size = PICTURE_SIZE } = options;
  const { rotationDeg = 0, hasAudio = false, creationEpochMs = null, paddingBytesPerFrame } = options;
  const keyFrameInterval = Math.ceil(options.frameRate ?? 36);
  const parameterSets = encodeParameterSets(size);
  const fillerNalUnits = paddingBytesPerFrame ? [buildFillerNalUnit(paddingBytesPerFrame)] : [];
  const frameTimesMs = listFrameTimesMs(options);
  const frameCodes = frameTimesMs.map((clipTimeMs) => encodeCodeBits(startEventTimeMs + clipTimeMs));

  const frames = frameTimesMs.map((clipTimeMs, index) => {
    const frameNumber = index % keyFrameInterval;
    const isKeyFrame = frameNumber === 0;
    const telemetryFields = options.telemetry?.(startEventTimeMs + clipTimeMs);
    const nalUnits: ArrayLike<number>[] = [];
    if (isKeyFrame && options.hasInBandParameterSets) nalUnits.push(parameterSets.sps, parameterSets.pps);
    nalUnits.push(...(options.leadingNalUnits ?? []));
    if (telemetryFields) {
      nalUnits.push(buildTelemetryNalUnit(encodeTelemetryMessage(buildSample(telemetryFields), index + 1)));
    }
    const slice = isKeyFrame
      ? encodeKeyFrame(size, CAMERA_FILL_COLORS[camera], frameCodes[index]!, index / keyFrameInterval)
      : encodePredictedFrame(size, frameCodes[index - 1]!, frameCodes[index]!, frameNumber);
    nalUnits.push(slice, ...fillerNalUnits);
    const endTimeMs = frameTimesMs[index + 1] ?? durationMs;
    return { bytes: joinNalUnits(nalUnits), durationMs: endTimeMs - clipTimeMs, isKeyFrame };
  });

  const track = { frames, size, parameterSets, rotationDeg, hasAudio, creationEpochMs };
  const { bytes, mdatOffset } = writeMp4({ ...options, ...track });
  if (options.damage !== 'noMoov') return bytes;
  const mdatEndOffset = mdatOffset + bytes.readUInt32BE(mdatOffset);
  bytes.writeUInt32BE(0, mdatOffset);
  return bytes.subarray(0, mdatEndOffset);
}
