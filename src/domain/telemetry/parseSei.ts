import { PbfReader } from 'pbf';
import { decodeFrameCounter, decodeTelemetryMessage } from './decodeTelemetryMessage';
import type { TelemetrySample } from './telemetrySample';

/** The car's units are about 110 bytes long. */
export const MAX_SEI_BYTES = 4096;

const USER_DATA_PAYLOAD_TYPE = 5;
const MARKER_BYTE = 0x42;
const MARKER_END_BYTE = 0x69;
const EMULATION_PREVENTION_BYTE = 3;
const EXTENSION_BYTE = 0xff;

// One buffer and one reader serve every unit, because allocating them would cost more than decoding.
const payload = new Uint8Array(MAX_SEI_BYTES);
const reader = new PbfReader(payload);

/** Copies `escapedBytes` to `payload` without each 03 that follows 00 00, and returns the new length. */
function copyUnescaped(escapedBytes: Uint8Array): number {
  payload.set(escapedBytes);
  let removedCount = 0;
  let index = escapedBytes.indexOf(EMULATION_PREVENTION_BYTE, 2);
  for (; index >= 0; index = escapedBytes.indexOf(EMULATION_PREVENTION_BYTE, index + 1)) {
    if (escapedBytes[index - 1] !== 0 || escapedBytes[index - 2] !== 0) continue;
    payload.copyWithin(index - removedCount, index - removedCount + 1, escapedBytes.length - removedCount);
    removedCount += 1;
  }
  return escapedBytes.length - removedCount;
}

/** Moves `reader` to the protobuf message of `seiBody` and returns its end offset, or null if there is none. */
function locateMessage(seiBody: Uint8Array): number | null {
  // The last byte holds the trailing bits.
  const endOffset = copyUnescaped(seiBody) - 1;
  let offset = 0;
  while (offset < endOffset) {
    const typeOffset = offset;
    while (payload[offset] === EXTENSION_BYTE) offset += 1;
    offset += 1;
    let sizeBytes = 0;
    for (; payload[offset] === EXTENSION_BYTE; offset += 1) sizeBytes += EXTENSION_BYTE;
    sizeBytes += payload[offset] ?? 0;
    offset += 1;

    let markerEndOffset = offset;
    while (payload[markerEndOffset] === MARKER_BYTE) markerEndOffset += 1;
    const hasMarker = markerEndOffset > offset && payload[markerEndOffset] === MARKER_END_BYTE;
    if (payload[typeOffset] === USER_DATA_PAYLOAD_TYPE && hasMarker && markerEndOffset < endOffset) {
      // The message runs to the end of the unit, as in the maker's own reader, whatever `sizeBytes` says.
      reader.pos = markerEndOffset + 1;
      return endOffset;
    }
    offset += sizeBytes;
  }
  return null;
}

/**
 * Returns the telemetry in an SEI NAL unit, or null. `seiBody` follows the NAL header, and is at most
 * `MAX_SEI_BYTES` long.
 */
export function parseTelemetrySei(seiBody: Uint8Array, eventTimeMs: number): TelemetrySample | null {
  const endOffset = locateMessage(seiBody);
  return endOffset === null ? null : decodeTelemetryMessage(reader, endOffset, eventTimeMs);
}

/** Like `parseTelemetrySei`, for the frame counter, which is comparable only within one camera. */
export function parseFrameCounterSei(seiBody: Uint8Array): number | null {
  const endOffset = locateMessage(seiBody);
  return endOffset === null ? null : decodeFrameCounter(reader, endOffset);
}
