import { canEncodeVideo, CanvasSource, type Output } from 'mediabunny';
import { loadFontUris } from '../../../src/adapters/fonts';
import { writeMp4 } from '../../../src/domain/export/mp4Output';
import type { SegmentPlan } from '../../../src/domain/export/segmentPlan';
import { StorageError } from '../../../src/domain/files/storageError';
import { colors } from '../../../src/domain/overlay/colors';
import type { ContainerFiles } from '../../../src/services/containerFiles';
import type { VideoExporter } from '../../../src/services/videoExporter';
import { loadFonts } from './drawCommands';
import { createContext, createLayerPainter, paintSource } from './framePainters';

async function encodeFrames(
  output: Output,
  plan: SegmentPlan,
  onProgress: (progressFraction: number) => void,
  signal: AbortSignal,
): Promise<void> {
  const { width, height, frameRate, frameCount, bitRate } = plan;
  const context = createContext(width, height);
  const canvasSource = new CanvasSource(context.canvas, { codec: 'avc', bitrate: bitRate });
  output.addVideoTrack(canvasSource, { frameRate });
  await output.start();

  const sourcePainters = plan.sources.map((source) => paintSource(context, source, plan));
  const layerPainters = plan.layers.map((layer) => createLayerPainter(context, layer));
  context.fillStyle = colors.videoBackground;
  try {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      if (signal.aborted) throw new StorageError('cancelled', `aborted at frameIndex ${frameIndex}`);
      context.fillRect(0, 0, width, height);
      for (const sourcePainter of sourcePainters) await sourcePainter.next();
      for (const paintLayer of layerPainters) paintLayer(frameIndex);
      await canvasSource.add(frameIndex / frameRate, 1 / frameRate);
      onProgress((frameIndex + 1) / frameCount);
    }
  } finally {
    await Promise.all(sourcePainters.map((sourcePainter) => sourcePainter.return()));
  }
}

/** Renders a plan with WebCodecs and a 2D canvas, as the phone's native module does with its own codecs. */
export function createWebCodecsVideoExporter(files: ContainerFiles): VideoExporter {
  return {
    getFontUris: loadFontUris,
    isEncoderSupported: ({ width, height, bitRate }) =>
      canEncodeVideo('avc', { width, height, bitrate: bitRate }),
    async renderSegment(plan, onProgress, signal) {
      await loadFonts(plan.fontUris);
      const outputPath = decodeURIComponent(plan.outputUri.slice(files.getUri('').length));
      await writeMp4(await files.openByteSink(outputPath), (output) =>
        encodeFrames(output, plan, onProgress, signal),
      );
    },
  };
}
