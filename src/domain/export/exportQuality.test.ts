import { chooseSupportedQuality, estimateOutputBytes, getEncoderConfig } from './exportQuality';

test('swaps width and height for portrait', () => {
  expect(getEncoderConfig({ resolution: '4k', frameRate: 60 }, 'portrait')).toEqual({
    width: 2160,
    height: 3840,
    frameRate: 60,
    bitRate: 54e6,
  });
});

test('estimates the size from the bit rate', () => {
  expect(estimateOutputBytes({ resolution: '1080p', frameRate: 30 }, 60_000)).toBe(82_500_000);
});

test('lowers the frame rate before the resolution where the encoder needs it', () => {
  const supportedQualities = [
    { resolution: '1080p', frameRate: 30 },
    { resolution: '1080p', frameRate: 60 },
    { resolution: '4k', frameRate: 30 },
  ] as const;
  const preferred = { resolution: '4k', frameRate: 60 } as const;

  expect(chooseSupportedQuality(preferred, supportedQualities)).toEqual({ resolution: '4k', frameRate: 30 });
  expect(chooseSupportedQuality(preferred, supportedQualities.slice(0, 2))).toEqual({
    resolution: '1080p',
    frameRate: 60,
  });
});
