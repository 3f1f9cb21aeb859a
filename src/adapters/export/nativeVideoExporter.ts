import type { VideoExporterModule } from '../../../modules/video-exporter/videoExporterModule';
import type { VideoExporter } from '../../services/videoExporter';
import { toStorageError } from '../files/toStorageError';
import { runCancellable } from '../runCancellable';

export function createNativeVideoExporter(
  nativeModule: VideoExporterModule,
  getFontUris: () => Promise<string[]>,
): VideoExporter {
  let nextRenderId = 1;

  return {
    getFontUris,
    isEncoderSupported: ({ width, height, frameRate, bitRate }) =>
      nativeModule.isEncoderSupported(width, height, frameRate, Math.round(bitRate)),
    async renderSegment(plan, onProgress, signal) {
      const renderId = nextRenderId++;
      const operation = {
        subscribeToProgress: () =>
          nativeModule.addListener('onRenderProgress', (event) => {
            if (event.renderId === renderId) onProgress(event.progressFraction);
          }),
        start: () => nativeModule.renderSegment(renderId, JSON.stringify(plan)),
        cancel: () => void nativeModule.cancelRender(renderId),
      };
      try {
        await runCancellable(operation, signal);
      } catch (error) {
        const storageError = toStorageError(error, signal);
        throw storageError.code === 'cancelled' || storageError.code === 'diskFull' ? storageError : error;
      }
    },
  };
}
