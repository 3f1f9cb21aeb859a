import * as fc from 'fast-check';
import { buildClip, type ClipOptions } from '../../../test/builders/buildClip';
import { buildSample } from '../../../test/builders/buildTelemetry';
import { encodeParameterSets } from '../../../test/builders/clip/encodeH264';
import { buildTelemetryNalUnit, encodeTelemetryMessage } from '../../../test/builders/clip/encodeTelemetry';
import { PICTURE_SIZE } from '../../../test/builders/clip/pictureLayout';
import { encodeUint32, writeMp4 } from '../../../test/builders/clip/writeMp4';
import { createCorruptedClipArbitrary } from '../../../test/builders/corruptClip';
import { fragmentClip } from '../../../test/builders/fragmentClip';
import { createMemoryByteSource } from '../../../test/support/memoryByteSource';
import { readClipTelemetry } from './readClipTelemetry';

/** Each sample records, in `az`, the time in seconds of the frame that it was written into. */
const recordTime = (eventTimeMs: number) => ({ az: eventTimeMs / 1000 });
const FIVE_FRAMES: ClipOptions = { durationMs: 500, frameRate: 10, telemetry: recordTime };
const FIVE_FRAME_TIMES = [
  [0, 0],
  [102, 0.102],
  [199, 0.199],
  [303, 0.303],
  [400, 0.4],
];

async function readTimes(clip: Uint8Array, startEventTimeMs = 0) {
  const samples = await readClipTelemetry(createMemoryByteSource(clip), startEventTimeMs);
  return samples.map(({ eventTimeMs, az }) => [eventTimeMs, az]);
}

const buildOtherSei = (payloadBytes: number) => [
  0x06,
  0x04,
  0xff,
  0x00,
  ...Array(payloadBytes).fill(0x11),
  0x80,
];

test('gives each sample the time of its frame in the sample table', async () => {
  expect(await readTimes(buildClip(FIVE_FRAMES))).toEqual(FIVE_FRAME_TIMES);
});

test('counts from the event time of the first frame', async () => {
  expect((await readTimes(buildClip(FIVE_FRAMES), 60_350))[1]).toEqual([60_452, 0.102]);
});

test.each<[string, ClipOptions]>([
  ['moov first', { isMoovFirst: true }],
  ['several chunks with 64-bit offsets', { samplesPerChunk: 2, hasLargeOffsets: true }],
  ['unknown boxes and sound', { hasUnknownBoxes: true, hasAudio: true }],
  ['a first timestamp above 0', { getCompositionOffsetMs: () => 900 }],
  ['a renamed ctts box', { getCompositionOffsetMs: () => 80, cttsBoxType: '@@@@' }],
  ['parameter sets in the frames', { hasInBandParameterSets: true }],
  ['an SEI unit that ends near the first read', { leadingNalUnits: [buildOtherSei(230)] }],
  ['long SEI units before the telemetry', { leadingNalUnits: [buildOtherSei(700), buildOtherSei(9000)] }],
])('gives the same samples with %s', async (_, layout) => {
  expect(await readTimes(buildClip({ ...FIVE_FRAMES, ...layout }))).toEqual(FIVE_FRAME_TIMES);
});

test('reads a fragmented file', async () => {
  expect(await readTimes(await fragmentClip(buildClip(FIVE_FRAMES)))).toEqual(FIVE_FRAME_TIMES);
});

test('orders reordered frames by presentation time', async () => {
  const getCompositionOffsetMs = (frameIndex: number) => [0, 100, -100, 0, 0][frameIndex];
  const clip = buildClip({ ...FIVE_FRAMES, isFrameRateVariable: false, getCompositionOffsetMs });

  expect(await readTimes(clip)).toEqual([
    [0, 0],
    [100, 0.2],
    [200, 0.1],
    [300, 0.3],
    [400, 0.4],
  ]);
});

test('leaves out the frames that an edit list hides', async () => {
  const clip = buildClip({ ...FIVE_FRAMES, edits: [{ mediaStartMs: 150, durationMs: 200 }] });

  expect(await readTimes(clip)).toEqual([
    [0, 0.102],
    [49, 0.199],
    [153, 0.303],
  ]);
});

test('reads the prefix SEI units of HEVC', async () => {
  const sei = [0x4e, 0x01, ...buildTelemetryNalUnit(encodeTelemetryMessage(buildSample({ az: 2 }))).slice(1)];
  const frame = Buffer.concat([
    encodeUint32(sei.length),
    Buffer.from(sei),
    encodeUint32(3),
    Buffer.of(0x26, 1, 0x80),
  ]);
  const { bytes } = writeMp4({
    frames: [{ bytes: frame, durationMs: 40, isKeyFrame: true }],
    size: PICTURE_SIZE,
    parameterSets: encodeParameterSets(PICTURE_SIZE),
    rotationDeg: 0,
    hasAudio: false,
    creationEpochMs: null,
  });
  bytes.write('hvc1', bytes.lastIndexOf('avc1'));
  bytes.write('hvcC', bytes.lastIndexOf('avcC'));
  bytes[bytes.lastIndexOf('hvcC') + 4 + 21] = 3;

  expect(await readTimes(bytes)).toEqual([[0, 2]]);
});

test('finds half a second of telemetry in the middle of a minute', async () => {
  const telemetry = (timeMs: number) => (timeMs >= 31_210 && timeMs < 31_710 ? {} : null);

  expect(await readTimes(buildClip({ durationMs: 60_000, telemetry }))).toHaveLength(18);
});

test('reads less than 2 % of a clip of realistic size', async () => {
  const source = createMemoryByteSource(buildClip({ telemetry: recordTime, paddingBytesPerFrame: 34_000 }));

  expect(await readClipTelemetry(source, 0)).toHaveLength(72);
  expect(source.readByteCount / source.sizeBytes).toBeLessThan(0.02);
});

test('tests only two frames a second of a clip without telemetry', async () => {
  const source = createMemoryByteSource(buildClip({ durationMs: 60_000 }));
  const readRanges = jest.spyOn(source, 'readRanges');

  expect(await readClipTelemetry(source, 0)).toEqual([]);
  expect(readRanges.mock.calls.flatMap(([ranges]) => ranges).length).toBeLessThan(130);
});

test('has no samples for a clip without moov', async () => {
  expect(await readTimes(buildClip({ ...FIVE_FRAMES, damage: 'noMoov' }))).toEqual([]);
});

test('rejects once its signal is aborted', async () => {
  const reading = readClipTelemetry(createMemoryByteSource(buildClip(FIVE_FRAMES)), 0, AbortSignal.abort());

  await expect(reading).rejects.toMatchObject({ code: 'cancelled' });
});

test('returns ordered samples for any corrupted clip', async () => {
  await fc.assert(
    fc.asyncProperty(await createCorruptedClipArbitrary(), async (bytes) => {
      const timesMs = (await readTimes(bytes)).map(([eventTimeMs]) => eventTimeMs);

      expect(timesMs.every((timeMs, index) => timeMs >= (timesMs[index - 1] ?? 0))).toBe(true);
    }),
    { seed: 2, numRuns: 1500 },
  );
});
