import { startTestHub } from '../../../test/support/hubFixture';
import { createDrive } from '../../../test/support/libraryFixture';
import { sendHubRequest } from './sendHubRequest';

const driveDirectory = createDrive({});
const CLIP_PATH = '/TeslaCam/SentryClips/2026-11-15_09-00-05/2026-11-15_09-00-00-front.mp4';

function sendGet(url: string, overrides = {}, signal = new AbortController().signal) {
  return sendHubRequest(
    { url, method: 'GET', headers: {}, timeoutMs: 30_000, maxBodyBytes: 1e6, ...overrides },
    signal,
  );
}

test('accepts a body of exactly maxBodyBytes and refuses a longer one', async () => {
  const hub = await startTestHub({ driveDirectory, protocol: 'events' });
  hub.faults.listingText = '[1,2]';

  expect(await sendGet(`${hub.url}/events`, { maxBodyBytes: 5 })).toMatchObject({
    status: 200,
    text: '[1,2]',
  });
  await expect(sendGet(`${hub.url}/events`, { maxBodyBytes: 4 })).rejects.toMatchObject({
    code: 'inputOutput',
  });
});

test('times out on a body that never ends', async () => {
  const hub = await startTestHub({ driveDirectory, protocol: 'teslausb' });
  hub.faults.beforeFile = () => 'stall';

  await expect(sendGet(hub.url + CLIP_PATH, { timeoutMs: 200 })).rejects.toMatchObject({
    code: 'sourceUnavailable',
  });
});

test('reports an abort as cancelled', async () => {
  const hub = await startTestHub({ driveDirectory, protocol: 'teslausb' });
  const controller = new AbortController();
  hub.faults.beforeFile = () => void controller.abort();

  await expect(sendGet(hub.url + CLIP_PATH, {}, controller.signal)).rejects.toMatchObject({
    code: 'cancelled',
  });
});

test('returns the status and length of a partial response', async () => {
  const hub = await startTestHub({ driveDirectory, protocol: 'teslausb' });

  expect(await sendGet(hub.url + CLIP_PATH, { headers: { range: 'bytes=4-7' } })).toEqual({
    status: 206,
    contentLength: 4,
    text: '',
  });
});
