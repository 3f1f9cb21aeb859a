import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { BufferSource, EncodedPacketSink, Input, MP4, type InputTrack } from 'mediabunny';
import { PNG } from 'pngjs';
import type { App } from './launchApp';

const EXPORT_TIMEOUT_MS = 150_000;

export type ExportedVideo = Awaited<ReturnType<typeof openExportedVideo>>;

type DecodeRequest = { config: VideoDecoderConfig; description: number[]; base64Samples: string[] };

/** Runs in the page. Decodes from a key frame on, and returns the last picture as a PNG data URL. */
async function decodeLastFrame({ config, description, base64Samples }: DecodeRequest) {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: config.codedWidth,
    height: config.codedHeight,
  });
  const decoder = new VideoDecoder({
    output(frame) {
      if (frame.timestamp === base64Samples.length - 1) canvas.getContext('2d')!.drawImage(frame, 0, 0);
      frame.close();
    },
    // `flush` rejects with the same error.
    error: console.error,
  });
  decoder.configure({ ...config, description: Uint8Array.from(description) });
  for (const [index, base64Sample] of base64Samples.entries()) {
    const data = Uint8Array.fromBase64(base64Sample);
    decoder.decode(new EncodedVideoChunk({ type: index === 0 ? 'key' : 'delta', timestamp: index, data }));
  }
  await decoder.flush();
  decoder.close();
  return canvas.toDataURL();
}

function readPackets(track: InputTrack) {
  return Array.fromAsync(new EncodedPacketSink(track).packets());
}

/** Opens an MP4 file that the app wrote. Its frames are decoded in the app's page. */
export async function openExportedVideo({ page }: App, bytes: Buffer) {
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4] });
  const track = (await input.getPrimaryVideoTrack())!;
  const audioTrack = await input.getPrimaryAudioTrack();
  const packets = await readPackets(track);
  const { description, ...config } = (await track.getDecoderConfig())!;

  /** Returns the RGBA picture that a player shows at `outputTimeMs`. `readPictureCode` accepts it. */
  async function readFrame(outputTimeMs: number) {
    const frameIndex = packets.findLastIndex(({ timestamp }) => timestamp * 1000 <= outputTimeMs + 1e-3);
    const keyFrameIndex = packets.findLastIndex(({ type }, index) => type === 'key' && index <= frameIndex);
    const dataUrl = await page.evaluate(decodeLastFrame, {
      config,
      description: [...(description as Uint8Array)],
      base64Samples: packets
        .slice(keyFrameIndex, frameIndex + 1)
        .map(({ data }) => Buffer.from(data).toString('base64')),
    });
    return PNG.sync.read(Buffer.from(dataUrl.split(',')[1], 'base64'));
  }

  return {
    bytes,
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    frameCount: packets.length,
    durationMs: (await track.computeDuration()) * 1000,
    /** Null for a silent file. */
    audio: audioTrack && {
      durationMs: (await audioTrack.computeDuration()) * 1000,
      packets: await readPackets(audioTrack),
    },
    readFrame,
  };
}

/** Starts the export on the open Export screen. */
export async function startExport({ page }: App, { resolution = '720p', frameRate = 30 } = {}) {
  await page.getByRole('radio', { name: resolution }).click();
  await page.getByRole('radio', { name: `${frameRate} fps` }).click();
  await page.getByRole('button', { name: 'Export video' }).click();
}

/** Waits on the job's screen until it is done, and returns the file that Share hands over. */
export async function shareExportedVideo(app: App) {
  const { page } = app;
  const shareButton = page.getByRole('button', { name: 'Share', exact: true });
  const failureAlert = page.getByRole('alert').filter({ hasText: 'Export failed' });
  await expect(shareButton.or(failureAlert)).toBeVisible({ timeout: EXPORT_TIMEOUT_MS });
  expect(await failureAlert.allInnerTexts()).toEqual([]);
  const [download] = await Promise.all([page.waitForEvent('download'), shareButton.click()]);
  return openExportedVideo(app, readFileSync(await download.path()));
}

/** Runs an export from the open Export screen, at 720p and 30 fps unless `quality` differs. */
export async function exportVideo(app: App, quality?: Parameters<typeof startExport>[1]) {
  await startExport(app, quality);
  return shareExportedVideo(app);
}
