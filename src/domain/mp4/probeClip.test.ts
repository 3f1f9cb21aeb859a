import * as fc from 'fast-check';
import { buildClip, type ClipOptions } from '../../../test/builders/buildClip';
import { buildBox, encodeUint32 } from '../../../test/builders/clip/writeMp4';
import { createCorruptedClipArbitrary } from '../../../test/builders/corruptClip';
import { fragmentClip } from '../../../test/builders/fragmentClip';
import { createMemoryByteSource } from '../../../test/support/memoryByteSource';
import { StorageError } from '../files/storageError';
import { clipProbeSchema, probeClip } from './probeClip';

const probeBytes = (bytes: Uint8Array) => probeClip(createMemoryByteSource(bytes));
const probeBuiltClip = (options: ClipOptions) => probeBytes(buildClip(options));

/** Overwrites 32-bit values from `bodyOffset` bytes into the body of the last box of `type`. */
function patchBox(clip: Buffer, type: string, bodyOffset: number, ...values: number[]) {
  clip.set(encodeUint32(values), clip.lastIndexOf(type) + 4 + bodyOffset);
  return clip;
}

test('describes a clip as the car writes it', async () => {
  expect(await probeBuiltClip({ durationMs: 5000, creationEpochMs: 1_790_000_000_000 })).toEqual({
    status: 'ok',
    durationMs: 5000,
    firstFrameTimeMs: 0,
    width: 368,
    height: 240,
    frameRate: 36,
    hasAudio: false,
    creationEpochMs: 1_790_000_000_000,
  });
});

test('reads no frame data', async () => {
  const source = createMemoryByteSource(buildClip({ durationMs: 2000, paddingBytesPerFrame: 30_000 }));
  await probeClip(source);

  expect(source.readByteCount).toBeLessThan(2000);
});

test('reports the creation time 0 of a remuxed file as null', async () => {
  expect(await probeBuiltClip({ creationEpochMs: null })).toMatchObject({ creationEpochMs: null });
});

test.each([
  [0, 368, 240],
  [90, 240, 368],
  [180, 368, 240],
  [270, 240, 368],
] as const)('a rotation of %i° is displayed at %i x %i', async (rotationDeg, width, height) => {
  expect(await probeBuiltClip({ rotationDeg })).toMatchObject({ width, height });
});

test('takes the coded size if the track header has none', async () => {
  expect(await probeBytes(patchBox(buildClip(), 'tkhd', 76, 0, 0))).toMatchObject({
    width: 368,
    height: 240,
  });
});

test('reports a sound track', async () => {
  expect(await probeBuiltClip({ hasAudio: true })).toMatchObject({ hasAudio: true, durationMs: 2000 });
});

test.each<[string, ClipOptions]>([
  ['moov first', { isMoovFirst: true }],
  ['several chunks', { samplesPerChunk: 7 }],
  ['64-bit offsets', { hasLargeOffsets: true, samplesPerChunk: 1 }],
  ['unknown boxes', { hasUnknownBoxes: true }],
  ['a renamed ctts box', { getCompositionOffsetMs: () => 80, cttsBoxType: '@@@@' }],
  [
    'an edit that cancels ctts',
    { getCompositionOffsetMs: () => 80, edits: [{ mediaStartMs: 80, durationMs: 2000 }] },
  ],
  ['an edit longer than the media', { edits: [{ mediaStartMs: 0, durationMs: 9000 }] }],
])('gives the same result with %s', async (_, layout) => {
  expect(await probeBuiltClip(layout)).toEqual(await probeBuiltClip({}));
});

test.each<[string, ClipOptions]>([
  ['composition offsets', { getCompositionOffsetMs: () => 700 }],
  [
    'an empty edit',
    {
      edits: [
        { mediaStartMs: null, durationMs: 700 },
        { mediaStartMs: 0, durationMs: 2000 },
      ],
    },
  ],
])('leaves a first timestamp from %s out of the duration', async (_, layout) => {
  expect(await probeBuiltClip(layout)).toMatchObject({ durationMs: 2000, firstFrameTimeMs: 700 });
});

test('counts only what the edit list shows', async () => {
  const edits = [
    { mediaStartMs: 500, durationMs: 400 },
    { mediaStartMs: 1500, durationMs: 300 },
  ];

  expect(await probeBuiltClip({ edits })).toMatchObject({ durationMs: 700, firstFrameTimeMs: 0 });
});

test('reads a fragmented file', async () => {
  const clip = await fragmentClip(buildClip({ durationMs: 4000, frameRate: 25, isFrameRateVariable: false }));

  expect(await probeBytes(clip)).toMatchObject({ status: 'ok', durationMs: 4000, frameRate: 25 });
});

test('ends a truncated clip at its last complete frame', async () => {
  const options = {
    frameRate: 10,
    isFrameRateVariable: false,
    isMoovFirst: true,
    paddingBytesPerFrame: 1000,
  };

  expect(await probeBytes(buildClip(options).subarray(0, -2500))).toMatchObject({ durationMs: 1700 });
});

test('reports the encryption header', async () => {
  expect(await probeBuiltClip({ damage: 'encrypted' })).toEqual({ status: 'encrypted' });
});

test.each([8, 22])('takes an encryption header with a changed byte %i for damage', async (offset) => {
  const clip = buildClip({ damage: 'encrypted' });
  clip[offset] ^= 1;

  expect(await probeBytes(clip)).toEqual({ status: 'damaged' });
});

test.each<[string, () => Uint8Array]>([
  ['an empty file', () => buildClip({ damage: 'empty' })],
  ['a clip without moov', () => buildClip({ damage: 'noMoov' })],
  ['a truncated moov', () => buildClip().subarray(0, -10)],
  ['a file of zeros', () => new Uint8Array(4096)],
  ['text', () => Buffer.from('<html>Not found</html>')],
  ['a moov without tracks', () => buildBox('moov', buildBox('free'))],
  ['a clip without a complete frame', () => buildClip({ isMoovFirst: true }).subarray(0, 3000)],
  ['a frame that lasts two days', () => patchBox(buildClip(), 'stts', 12, 0x7fffffff)],
  ['a timescale of 0', () => patchBox(buildClip(), 'mdhd', 12, 0)],
  ['four billion samples of one size', () => patchBox(buildClip(), 'stsz', 4, 1, 0xffffffff)],
  ['a table that is shorter than its count', () => patchBox(buildClip(), 'stts', 4, 0xffffffff)],
])('reports %s as damaged', async (_, buildBytes) => {
  expect(await probeBytes(buildBytes())).toEqual({ status: 'damaged' });
});

test('rejects, instead of reporting damage, if the source fails after the first read', async () => {
  const source = createMemoryByteSource(buildClip());
  const error = new StorageError('sourceUnavailable', 'the drive is absent');
  const readRanges = jest.fn().mockImplementationOnce(source.readRanges).mockRejectedValue(error);

  await expect(probeClip({ ...source, readRanges })).rejects.toBe(error);
});

test('gives a storable result and reads a bounded amount for any corrupted clip', async () => {
  await fc.assert(
    fc.asyncProperty(await createCorruptedClipArbitrary(), async (bytes) => {
      const source = createMemoryByteSource(bytes);

      expect(clipProbeSchema.safeParse(await probeClip(source)).success).toBe(true);
      expect(source.readByteCount).toBeLessThanOrEqual(2 * bytes.length + 64);
    }),
    { seed: 1, numRuns: 1500 },
  );
});
