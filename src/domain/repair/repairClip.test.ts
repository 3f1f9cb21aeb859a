import * as fc from 'fast-check';
import { buildClip } from '../../../test/builders/buildClip';
import { buildDamagedClip, encodeSample } from '../../../test/builders/buildDamagedClip';
import { createMemoryByteSource } from '../../../test/support/memoryByteSource';
import { openFullDiskSink } from '../../../test/support/openFullDiskSink';
import {
  CLIP_OPTIONS,
  createNeighborFormat,
  createSamples,
  repairBytes,
} from '../../../test/support/repairFixture';
import { probeClip } from '../mp4/probeClip';
import { readMovie } from '../mp4/readMovie';
import { readClipTelemetry } from '../telemetry/readClipTelemetry';

const PROPERTY_OPTIONS = { seed: 20260202, numRuns: 300 };
const HEADER_BYTES = buildDamagedClip([]).length;

function listCompleteSamples(samples: Buffer[], fileBytes: number) {
  let endOffset = HEADER_BYTES;
  return samples.filter((sample) => (endOffset += sample.length) <= fileBytes);
}

/** Compares text, because Jest compares buffers byte by byte. */
function expectSamples(actualSamples: Buffer[], expectedSamples: Buffer[]) {
  const encodeAsBase64 = (samples: Buffer[]) => samples.map((sample) => sample.toString('base64'));
  expect(encodeAsBase64(actualSamples)).toEqual(encodeAsBase64(expectedSamples));
}

/** Appends two slices whose `first_mb_in_slice` is above 0. */
function addSlices(sample: Buffer) {
  return Buffer.concat([sample, encodeSample([0x41, 0x40, 7, 7, 0x80], [0x41, 0x00, 0x81, 7, 0x80])]);
}

describe('a clip that is cut at any byte', () => {
  test('keeps exactly its complete frames', async () => {
    const samples = await createSamples();
    const clip = buildDamagedClip(samples);

    const property = fc.asyncProperty(fc.nat(clip.length), async (fileBytes) => {
      const repair = await repairBytes(clip.subarray(0, fileBytes));
      expectSamples(repair.samples, listCompleteSamples(samples, fileBytes));
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('keeps exactly its complete frames if the rest of the file is zeros', async () => {
    const samples = await createSamples();
    const clip = buildDamagedClip(samples);

    const property = fc.asyncProperty(fc.nat(clip.length), async (writtenBytes) => {
      const repair = await repairBytes(Buffer.concat([clip.subarray(0, writtenBytes)], clip.length + 4096));
      expectSamples(repair.samples, listCompleteSamples(samples, writtenBytes));
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('keeps every complete frame if garbage follows', async () => {
    const samples = await createSamples();
    const clip = buildDamagedClip(samples);
    const garbageArbitrary = fc.uint8Array({ minLength: 1, maxLength: 4096, size: 'max' });

    const property = fc.asyncProperty(
      fc.nat(clip.length),
      garbageArbitrary,
      async (writtenBytes, garbage) => {
        const repair = await repairBytes(Buffer.concat([clip.subarray(0, writtenBytes), garbage]));
        const expectedSamples = listCompleteSamples(samples, writtenBytes);
        expectSamples(repair.samples.slice(0, expectedSamples.length), expectedSamples);
        expect(repair.samples.length).toBeLessThanOrEqual(expectedSamples.length + 1);
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('keeps only the frames that have all of their slices', async () => {
    const samples = (await createSamples({ durationMs: 110 })).map(addSlices);
    const clip = buildDamagedClip(samples);

    for (let fileBytes = HEADER_BYTES + samples[0].length; fileBytes <= clip.length; fileBytes += 1) {
      const repair = await repairBytes(clip.subarray(0, fileBytes));
      expectSamples(repair.samples, listCompleteSamples(samples, fileBytes));
    }
  });
});

test('ends on any bytes after the mdat header', async () => {
  const neighborFormat = await createNeighborFormat();
  const unitArbitrary = fc.uint8Array({ maxLength: 12 }).map((unit) => encodeSample(unit));

  const property = fc.asyncProperty(fc.array(unitArbitrary), async (units) => {
    const { result } = await repairBytes(buildDamagedClip(units), { neighborFormat });
    expect(['repaired', 'unrepairable']).toContain(result.status);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['8', [8]],
  ['3', [3]],
  ['above the file size', [0x7fffffff]],
  ['0 in 64 bits', [1, 0, 0]],
  ['16 in 64 bits', [1, 0, 16]],
])('ignores an mdat size of %s', async (_name, sizeFields) => {
  const { result } = await repairBytes(buildDamagedClip(await createSamples(), sizeFields));

  expect(result).toEqual({ status: 'repaired', frameCount: 45 });
});

test('recovers every frame before a truncated moov', async () => {
  const { result } = await repairBytes(buildClip(CLIP_OPTIONS).subarray(0, -100));

  expect(result).toEqual({ status: 'repaired', frameCount: 45 });
});

test('joins frames that span reads, and reads a frame that is larger than one read', async () => {
  const samples = await createSamples({ durationMs: 250, paddingBytesPerFrame: 700_000 });
  samples[4] = Buffer.concat([samples[4], encodeSample(Buffer.alloc(3_000_000, 0x0c))]);

  const repair = await repairBytes(buildDamagedClip(samples));

  // The last frame loses its filler.
  expectSamples(repair.samples.slice(0, -1), samples.slice(0, -1));
  expect(repair.samples).toHaveLength(9);
});

test('keeps the telemetry', async () => {
  const { source } = await repairBytes(buildDamagedClip(await createSamples()));

  const track = await readClipTelemetry(source, 0);

  expect(track).toHaveLength(45);
  expect([track[0].speedKph, track[44].speedKph, track[44].eventTimeMs]).toEqual([72, 36, 1222]);
});

test('starts at the first key frame', async () => {
  const samples = await createSamples();

  expectSamples((await repairBytes(buildDamagedClip(samples.slice(1)))).samples, samples.slice(36));
});

describe('parameter sets', () => {
  const size = { width: 320, height: 208 };

  test("prefers the clip's own to its neighbor's", async () => {
    const clip = buildDamagedClip(await createSamples({ size }));

    const { source } = await repairBytes(clip, { neighborFormat: await createNeighborFormat() });

    expect(await probeClip(source)).toMatchObject({ status: 'ok', width: 320, height: 208 });
    const expectedFormat = (await readMovie(createMemoryByteSource(buildClip({ size })))).nalFormat;
    expect((await readMovie(source)).nalFormat).toEqual(expectedFormat);
  });

  test("uses the neighbor's if the clip has none", async () => {
    const clip = buildClip({ size, damage: 'noMoov' });

    const { source } = await repairBytes(clip, { neighborFormat: await createNeighborFormat({ size }) });

    expect(await probeClip(source)).toMatchObject({ status: 'ok', width: 320, height: 208 });
  });

  test('writes nothing without any', async () => {
    const { result, source } = await repairBytes(buildClip({ damage: 'noMoov' }));

    expect([result, source.sizeBytes]).toEqual([{ status: 'unrepairable', reason: 'noParameterSets' }, 0]);
  });
});

test('rejects with the error of a failed write', async () => {
  const repair = repairBytes(buildDamagedClip(await createSamples()), { openOutput: openFullDiskSink });

  await expect(repair).rejects.toMatchObject({ code: 'diskFull' });
});

test('stops at the next read after an abort', async () => {
  const controller = new AbortController();
  const source = createMemoryByteSource(
    buildDamagedClip(await createSamples({ paddingBytesPerFrame: 300_000 })),
  );

  const repair = repairBytes(Buffer.of(), {
    source,
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(repair).rejects.toMatchObject({ code: 'cancelled' });
  expect(source.readByteCount).toBeLessThan(source.sizeBytes / 2);
});
