import { encodeSample } from '../../../test/builders/buildDamagedClip';
import { NAL_SYNTAXES } from './nalSyntax';
import { splitFrames } from './splitFrames';

function describeFrames(bytes: Uint8Array, codec: 'avc' | 'hevc') {
  const { frames, lastFrame } = splitFrames(bytes, NAL_SYNTAXES[codec]);
  return [...frames, lastFrame].map(
    (frame) => frame && [frame.isKeyFrame, frame.sliceCount, frame.bytes.length],
  );
}

test('starts an H.264 frame at a delimiter, and keeps filler with the preceding one', () => {
  const bytes = encodeSample([0x65, 0x88, 1], [0x0c, 0xff, 0x80], [0x09, 0x30], [0x41, 0x9a, 1]);

  expect(describeFrames(bytes, 'avc')).toEqual([
    [true, 1, 14],
    [false, 1, 13],
  ]);
});

test('groups HEVC slices by their first-slice flag', () => {
  const parameterSet = [0x40, 1, 0x0c, 1];
  const bytes = encodeSample(parameterSet, [0x26, 1, 0xaf, 1], [0x26, 1, 0x2f, 1], [0x02, 1, 0xd0, 1]);

  expect(describeFrames(bytes, 'hevc')).toEqual([
    [true, 2, 24],
    [false, 1, 8],
  ]);
});

test('keeps a frame whose slice is padded with zeros if another frame follows', () => {
  const bytes = encodeSample([0x65, 0x88, 1, 0, 0], [0x41, 0x9a, 1, 0, 0]);

  expect(describeFrames(bytes, 'avc')).toEqual([[true, 1, 9], null]);
});
