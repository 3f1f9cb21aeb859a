import { readFileSync, truncateSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createNodeContainerFiles } from '../../../dev/node/nodeContainerFiles';
import {
  PICTURE_SET,
  readPacketFile,
  SEQUENCE_SET,
  writePacketFile,
} from '../../../test/builders/writePacketFile';
import { openFullDiskSink } from '../../../test/support/openFullDiskSink';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { concatenateSegments, type Concatenation } from './concatenateSegments';
import { getVideoTrack, runWithMediaInput } from './mediaInput';
import { validateSegmentFile } from './segmentFile';

const files = createNodeContainerFiles(createTemporaryDirectory());
const openFile = (path: string) => () => files.openByteSource(files.getUri(path));
const openOutput = openFile('output.mp4');

async function writeSegment(name: string, frameCount: number, options = {}) {
  const payloads = Array.from({ length: frameCount }, (_value, index) => `${name}${index}`);
  await writePacketFile(await files.openByteSink(name), { payloads, ...options });
  return openFile(name);
}

function runConcatenation(
  overrides: Partial<Concatenation> & Pick<Concatenation, 'segments' | 'frameCount'>,
) {
  return concatenateSegments({
    frameRate: 30,
    audio: null,
    openOutput: () => files.openByteSink('output.mp4'),
    signal: new AbortController().signal,
    onProgress: () => undefined,
    ...overrides,
  });
}

test('copies every packet unchanged onto one frame grid', async () => {
  await runConcatenation({
    segments: [await writeSegment('a', 2), await writeSegment('b', 3)],
    frameCount: 5,
  });

  const { payloads, videoPackets } = await readPacketFile(openOutput);
  expect(payloads).toEqual(['a0', 'a1', 'b0', 'b1', 'b2']);
  expect(videoPackets.map(({ timestamp }) => timestamp * 30)).toEqual([0, 1, 2, 3, 4]);
  expect(videoPackets.map(({ type }) => type)).toEqual(['key', 'delta', 'key', 'delta', 'delta']);
});

test('gives every key frame its own parameter sets if any segment differs', async () => {
  const otherSet = [0x68, 0xce, 0x3c, 0x80];
  const segments = [await writeSegment('a', 1), await writeSegment('b', 2, { pictureSet: otherSet })];

  await runConcatenation({ segments: [...segments, await writeSegment('c', 1)], frameCount: 4 });

  const samples = (await readPacketFile(openOutput)).videoPackets.map(({ data }) => [...data]);
  const buildPrefix = (pictureSet: number[]) => [0, 0, 0, 9, ...SEQUENCE_SET, 0, 0, 0, 4, ...pictureSet];
  expect(samples.map((sample) => sample.slice(0, -7))).toEqual([
    buildPrefix(PICTURE_SET),
    buildPrefix(otherSet),
    [],
    buildPrefix(PICTURE_SET),
  ]);
});

test('keeps the rotation of a portrait video that is stored sideways', async () => {
  await runConcatenation({ segments: [await writeSegment('a', 1, { rotation: 90 })], frameCount: 1 });

  const displayedFormat = await runWithMediaInput(openOutput, async (input) => {
    const track = await getVideoTrack(input);
    return [await track.getRotation(), await track.getDisplayWidth(), await track.getDisplayHeight()];
  });
  expect(displayedFormat).toEqual([90, 720, 1280]);
});

test('rejects segments with different rotations', async () => {
  const segments = [await writeSegment('a', 1), await writeSegment('b', 1, { rotation: 90 })];

  await expect(runConcatenation({ segments, frameCount: 2 })).rejects.toThrow('rotation 90, expected 0');
});

test('writes no metadata box and no creation time', async () => {
  await runConcatenation({ segments: [await writeSegment('a', 1)], frameCount: 1 });

  const bytes = readFileSync(fileURLToPath(files.getUri('output.mp4')));
  expect(bytes.toString('latin1')).not.toMatch(/udta|meta|loci/);
  expect(bytes.readUInt32BE(bytes.indexOf('mvhd') + 8)).toBe(0);
});

test('reports a full disk with its own error', async () => {
  const concatenation = runConcatenation({
    segments: [await writeSegment('a', 90)],
    frameCount: 90,
    openOutput: openFullDiskSink,
  });

  await expect(concatenation).rejects.toMatchObject({ code: 'diskFull' });
});

test('uses no timer, because timers stop in the background on Android', async () => {
  const segments = [await writeSegment('a', 90), await writeSegment('b', 90)];
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

  await runConcatenation({ segments, frameCount: 180 });

  expect(setTimeoutSpy).not.toHaveBeenCalled();
  setTimeoutSpy.mockRestore();
});

describe('with sound', () => {
  async function copyAudio(startTimeMs: number, audioPacketCount = 200) {
    const openClip = await writeSegment('clip', 120, { audioPacketCount });
    await runConcatenation({
      segments: [await writeSegment('a', 30)],
      frameCount: 30,
      audio: { openClip, startTimeMs },
    });
    return (await readPacketFile(openOutput)).audioPackets.map(({ data, timestamp, duration }) => ({
      index: Number(Buffer.from(data)),
      startMs: Math.round(timestamp * 1000),
      endMs: Math.round((timestamp + duration) * 1000),
    }));
  }

  test('hides the packets before the trim and shortens the last one', async () => {
    const packets = await copyAudio(2000);

    expect(packets.slice(0, 3)).toEqual([
      { index: 92, startMs: -37, endMs: -16 },
      { index: 93, startMs: -16, endMs: 5 },
      { index: 94, startMs: 5, endMs: 27 },
    ]);
    expect(packets.at(-1)).toEqual({ index: 140, startMs: 987, endMs: 1000 });
  });

  test('copies sound that ends before the video does', async () => {
    expect((await copyAudio(0, 3)).map(({ index }) => index)).toEqual([0, 1, 2]);
  });

  test('writes no audio track if the sound ends before the trim starts', async () => {
    expect(await copyAudio(2000, 3)).toEqual([]);
  });
});

describe('validateSegmentFile', () => {
  const EXPECTED = { width: 1280, height: 720, frameCount: 3 };

  test('accepts a complete segment', async () => {
    await expect(validateSegmentFile(await writeSegment('a', 3), EXPECTED)).resolves.toBeUndefined();
  });

  test('rejects a segment that lacks a frame', async () => {
    await expect(validateSegmentFile(await writeSegment('a', 2), EXPECTED)).rejects.toThrow(
      'frameCount 2, expected 3',
    );
  });

  test('rejects a segment of another size', async () => {
    const openSegment = await writeSegment('a', 3, { rotation: 90 });

    await expect(validateSegmentFile(openSegment, EXPECTED)).rejects.toThrow('width 720, expected 1280');
  });

  test('rejects a truncated file', async () => {
    const openSegment = await writeSegment('a', 3);
    truncateSync(fileURLToPath(files.getUri('a')), 60);

    await expect(validateSegmentFile(openSegment, EXPECTED)).rejects.toThrow();
  });
});
