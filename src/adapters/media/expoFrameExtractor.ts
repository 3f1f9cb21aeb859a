import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import { Platform } from 'react-native';
import { createKeyedLock } from '../../domain/concurrency/keyedLock';
import type { MediaReference } from '../../domain/files/fileLocation';
import type { ContainerFiles } from '../../services/containerFiles';
import type { FrameExtractor, FrameRequest } from '../../services/frameExtractor';

const LOAD_TIMEOUT_MS = 20_000;
const JPEG_QUALITY = 0.9;
/** The thumbnail's size limit needs both dimensions, and this one must not be the constraint. */
const MAX_HEIGHT_TO_WIDTH_RATIO = 4;

/** On Android, expo-video opens a `file://` URI for thumbnails without decoding it. */
function toThumbnailSource(media: MediaReference): MediaReference {
  const needsDecoding = Platform.OS === 'android' && media.uri.startsWith('file://');
  return needsDecoding ? { uri: decodeURIComponent(media.uri) } : media;
}

/** `replaceAsync` resolves before the player has its item. */
function loadMedia(player: VideoPlayer, media: MediaReference): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`uri ${media.uri} did not load within ${LOAD_TIMEOUT_MS} ms`)),
      LOAD_TIMEOUT_MS,
    );
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error(`uri ${media.uri} failed to load: ${error?.message}`));
    });
    player.replaceAsync(toThumbnailSource(media)).catch(reject);
  }).finally(() => {
    clearTimeout(timer);
    player.removeAllListeners('statusChange');
  });
}

async function generateThumbnail({ media, clipTimeMs, maxWidth }: FrameRequest): Promise<VideoThumbnail> {
  const player = createVideoPlayer(null);
  try {
    player.muted = true;
    player.audioMixingMode = 'mixWithOthers';
    player.bufferOptions = { preferredForwardBufferDuration: 1, minBufferForPlayback: 0.1 };
    await loadMedia(player, media);
    const sizeLimit =
      maxWidth === null ? undefined : { maxWidth, maxHeight: maxWidth * MAX_HEIGHT_TO_WIDTH_RATIO };
    const [thumbnail] = await player.generateThumbnailsAsync([clipTimeMs / 1000], sizeLimit);
    if (!thumbnail) throw new Error(`uri ${media.uri} has no frame at clipTimeMs ${clipTimeMs}`);
    return thumbnail;
  } finally {
    player.release();
  }
}

/** Returns the URI of a file in the cache directory, and releases `thumbnail`. */
async function saveJpeg(thumbnail: VideoThumbnail): Promise<string> {
  const context = ImageManipulator.manipulate(thumbnail);
  try {
    const image = await context.renderAsync();
    const result = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return result.uri;
  } finally {
    context.release();
    thumbnail.release();
  }
}

export function createExpoFrameExtractor(files: ContainerFiles): FrameExtractor {
  const runExclusive = createKeyedLock();

  return {
    extractFrame(request) {
      return runExclusive('extraction', async () => {
        const temporaryUri = await saveJpeg(await generateThumbnail(request));
        await files.adoptFile(temporaryUri, request.outputPath);
      });
    },
  };
}
