import { ALL_FORMATS, CanvasSink, Input, UrlSource } from 'mediabunny';
import type { ContainerFiles } from '../../../src/services/containerFiles';
import type { FrameExtractor, FrameRequest } from '../../../src/services/frameExtractor';
import { writeBlob } from '../files/previewContainerFiles';

const JPEG_QUALITY = 0.92;

async function decodeFrame({ media, clipTimeMs, maxWidth }: FrameRequest): Promise<Blob> {
  const source = new UrlSource(media.uri, {
    requestInit: { headers: media.headers },
    getRetryDelay: () => null,
  });
  const input = new Input({ source, formats: ALL_FORMATS });
  try {
    const track = await input.getPrimaryVideoTrack();
    if (!track) throw new Error(`uri ${media.uri} has no video track`);
    const sink = new CanvasSink(track, {
      width: Math.min(maxWidth ?? Infinity, await track.getDisplayWidth()),
    });
    const frame = await sink.getCanvas(Math.max(await track.getFirstTimestamp(), 0) + clipTimeMs / 1000);
    if (!frame) throw new Error(`uri ${media.uri} has no frame at clipTimeMs ${clipTimeMs}`);
    const canvas = new OffscreenCanvas(frame.canvas.width, frame.canvas.height);
    canvas.getContext('2d')?.drawImage(frame.canvas, 0, 0);
    return await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  } finally {
    input.dispose();
  }
}

export function createPreviewFrameExtractor(files: ContainerFiles): FrameExtractor {
  let previousRequest: Promise<unknown> = Promise.resolve();
  return {
    extractFrame(request) {
      const extraction = previousRequest.then(async () =>
        writeBlob(files, request.outputPath, await decodeFrame(request)),
      );
      previousRequest = extraction.catch(() => undefined);
      return extraction;
    },
  };
}
