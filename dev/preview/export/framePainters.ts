import { ALL_FORMATS, Input, UrlSource, VideoSampleSink, type VideoSample } from 'mediabunny';
import { getVideoTrack } from '../../../src/domain/export/mediaInput';
import type { PlanLayer, PlanSource, SegmentPlan } from '../../../src/domain/export/segmentPlan';
import { drawCommands } from './drawCommands';

type Context = OffscreenCanvasRenderingContext2D;

/** A plan's times are rounded to microseconds, and a file's are not. */
const ROUNDING_MARGIN_US = 1;

export function createContext(width: number, height: number): Context {
  return new OffscreenCanvas(Math.ceil(width), Math.ceil(height)).getContext('2d') as Context;
}

function drawSample(context: Context, sample: VideoSample, source: PlanSource): void {
  const { cropRect, destinationRect, isMirrored } = source;
  const { displayWidth, displayHeight } = sample;
  const { x, y, width, height } = destinationRect;
  context.save();
  if (isMirrored) context.setTransform(-1, 0, 0, 1, 2 * x + width, 0);
  sample.draw(
    context,
    cropRect.x * displayWidth,
    cropRect.y * displayHeight,
    cropRect.width * displayWidth,
    cropRect.height * displayHeight,
    x,
    y,
    width,
    height,
  );
  context.restore();
}

/** Each call of `next` draws the source's picture for one more output frame. */
export async function* paintSource(
  context: Context,
  source: PlanSource,
  { frameCount, frameRate, playbackRate }: SegmentPlan,
): AsyncGenerator<void, void> {
  const input = new Input({
    source: new UrlSource(source.uri, { getRetryDelay: () => null }),
    formats: ALL_FORMATS,
  });
  try {
    const track = await getVideoTrack(input);
    const firstSeconds = Math.max(0, await track.getFirstTimestamp());
    const timestamps = Array.from({ length: frameCount }, (_value, frameIndex) => {
      const timeUs = source.startTimeUs + (frameIndex * playbackRate * 1e6) / frameRate;
      return Math.max(firstSeconds, (Math.min(timeUs, source.endTimeUs) + ROUNDING_MARGIN_US) / 1e6);
    });
    const sampleSink = new VideoSampleSink(track);
    for await (const sample of sampleSink.samplesAtTimestamps(timestamps)) {
      if (!sample) throw new Error(`uri ${source.uri} has no frame after startTimeUs ${source.startTimeUs}`);
      drawSample(context, sample, source);
      sample.close();
      yield;
    }
  } finally {
    input.dispose();
  }
}

/** Returns the function that draws `layer`. It must be called with consecutive values of `frameIndex`. */
export function createLayerPainter(context: Context, layer: PlanLayer): (frameIndex: number) => void {
  const layerContext = createContext(layer.bounds.width, layer.bounds.height);
  const commandsByFrameIndex = new Map(
    layer.keyframes.map(({ frameIndex, commands }) => [frameIndex, commands]),
  );
  return (frameIndex) => {
    const commands = commandsByFrameIndex.get(frameIndex);
    if (commands) drawCommands(layerContext, commands);
    context.globalAlpha = layer.opacity;
    context.drawImage(layerContext.canvas, layer.bounds.x, layer.bounds.y);
    context.globalAlpha = 1;
  };
}
