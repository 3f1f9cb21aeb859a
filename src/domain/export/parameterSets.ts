const NAL_LENGTH_BYTES = 4;
const SEQUENCE_SET_COUNT_OFFSET = 5;

/** Returns the SPS and PPS of an `avcC` record as they appear in a sample: each after a 4-byte length. */
export function extractParameterSets(avcConfiguration: AllowSharedBufferSource): Uint8Array {
  const view = ArrayBuffer.isView(avcConfiguration)
    ? new DataView(avcConfiguration.buffer, avcConfiguration.byteOffset, avcConfiguration.byteLength)
    : new DataView(avcConfiguration);
  const nalLengthBytes = (view.getUint8(4) & 0b11) + 1;
  if (nalLengthBytes !== NAL_LENGTH_BYTES) {
    throw new RangeError(`avcC has nalLengthBytes ${nalLengthBytes}, expected ${NAL_LENGTH_BYTES}`);
  }

  const bytes: number[] = [];
  let offset = SEQUENCE_SET_COUNT_OFFSET;
  for (const countMask of [0x1f, 0xff]) {
    const setCount = view.getUint8(offset++) & countMask;
    for (let setIndex = 0; setIndex < setCount; setIndex += 1) {
      // The record has a 2-byte length before each set.
      const endOffset = offset + 2 + view.getUint16(offset);
      bytes.push(0, 0);
      while (offset < endOffset) bytes.push(view.getUint8(offset++));
    }
  }
  return Uint8Array.from(bytes);
}

const ACCESS_UNIT_DELIMITER_TYPE = 9;

/** Inserts `parameterSets` at the start of `sample`, or after its access unit delimiter. */
export function insertParameterSets(sample: Uint8Array, parameterSets: Uint8Array): Uint8Array {
  const view = new DataView(sample.buffer, sample.byteOffset, sample.byteLength);
  const hasDelimiter = (view.getUint8(NAL_LENGTH_BYTES) & 0x1f) === ACCESS_UNIT_DELIMITER_TYPE;
  const insertOffset = hasDelimiter ? NAL_LENGTH_BYTES + view.getUint32(0) : 0;
  const result = new Uint8Array(sample.length + parameterSets.length);
  result.set(sample.subarray(0, insertOffset));
  result.set(parameterSets, insertOffset);
  result.set(sample.subarray(insertOffset), insertOffset + parameterSets.length);
  return result;
}
