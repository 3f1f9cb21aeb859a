import { encodeParameterSets } from '../../../test/builders/clip/encodeH264';
import { parseSps } from './parseSps';

// Written by x264 for 1448x938, which is cropped on both axes.
const HIGH_PROFILE_SPS = Buffer.from('67640028acb402d83bf2c980880000030008000003024078c195', 'hex');

test('reads the size of a Baseline picture', () => {
  const sps = Uint8Array.from(encodeParameterSets({ width: 1280, height: 960 }).sps);

  expect(parseSps(sps)).toEqual({ width: 1280, height: 960, sampleFormat: null });
});

test('reads the cropped size and the sample format of a High picture', () => {
  expect(parseSps(HIGH_PROFILE_SPS)).toEqual({
    width: 1448,
    height: 938,
    sampleFormat: { chromaFormat: 1, lumaExtraBits: 0, chromaExtraBits: 0 },
  });
});

test('returns null for a truncated unit', () => {
  expect(parseSps(HIGH_PROFILE_SPS.subarray(0, 7))).toBeNull();
});
