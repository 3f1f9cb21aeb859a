import { toDownloadError } from './toDownloadError';

const URL = 'http://127.0.0.1/clip.mp4';

test.each([
  ['Unable to download a file: response has status 404', 'notFound'],
  ['Unable to download a file: response has status: 401', 'accessDenied'],
  ['Unable to download a file: response has status: 500', 'inputOutput'],
  ['java.io.IOException: write failed: ENOSPC (No space left on device)', 'diskFull'],
  ['java.net.ProtocolException: unexpected end of stream', 'sourceUnavailable'],
])('classifies %j as %s', (message, code) => {
  expect(toDownloadError(new Error(message), URL, new AbortController().signal).code).toBe(code);
});

test('classifies every error after an abort as cancelled', () => {
  expect(toDownloadError(new Error('Socket closed'), URL, AbortSignal.abort()).code).toBe('cancelled');
});
