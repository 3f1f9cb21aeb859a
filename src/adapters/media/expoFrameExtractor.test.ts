import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';
import { createFakeNativeEvents } from '../../../test/fakeNativeEvents';
import { createExpoFrameExtractor } from './expoFrameExtractor';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'file:///cache/frame.jpg' }), release() {} };
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => ({ renderAsync: async () => image, release() {} }) },
  };
});

function createFixture(platformName) {
  Platform.OS = platformName;
  const steps = [];
  createVideoPlayer.mockImplementation(() => {
    const events = createFakeNativeEvents();
    return {
      ...events,
      async replaceAsync({ uri }) {
        steps.push(`load ${uri}`);
        setImmediate(() =>
          events.emitEvent('statusChange', { status: uri.includes('damaged') ? 'error' : 'readyToPlay' }),
        );
      },
      generateThumbnailsAsync: async () => [{ release() {} }],
      removeAllListeners() {},
      release: () => steps.push('release'),
    };
  });
  const extractor = createExpoFrameExtractor({
    adoptFile: async (_uri, path) => void steps.push(`save ${path}`),
  });
  const extractFrame = (uri) =>
    extractor.extractFrame({ media: { uri }, clipTimeMs: 0, maxWidth: null, outputPath: 'frame.jpg' });
  return { steps, extractFrame };
}

test('releases the player of a failed request before it starts the next request', async () => {
  const { steps, extractFrame } = createFixture('ios');

  const results = await Promise.allSettled([extractFrame('file:///damaged'), extractFrame('file:///clip')]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(steps).toEqual([
    'load file:///damaged',
    'release',
    'load file:///clip',
    'release',
    'save frame.jpg',
  ]);
});

test.each([
  ['android', 'file:///a%20b.mp4', 'load file:///a b.mp4'],
  ['android', 'content://tree/a%2Fb', 'load content://tree/a%2Fb'],
  ['ios', 'file:///a%20b.mp4', 'load file:///a%20b.mp4'],
])('on %s opens %s as "%s"', async (platformName, uri, expectedStep) => {
  const { steps, extractFrame } = createFixture(platformName);

  await extractFrame(uri);

  expect(steps[0]).toBe(expectedStep);
});
