import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type { SegmentPlan } from '../src/domain/export/segmentPlan';
import { throwIfCancelled } from '../src/domain/files/transfer';
import type { BackgroundTask, TaskStopReason } from '../src/services/backgroundTask';
import type { ContainerFiles } from '../src/services/containerFiles';
import { writePacketFile } from './builders/writePacketFile';

/** What a frame would show: each source as `<camera>@<position in ms>`, the text, and a hash of all layers. */
export type FakeFrame = { sources: string[]; texts: string[]; layerHash: string };

function describeFrame(plan: SegmentPlan, frameIndex: number): FakeFrame {
  const commands = plan.layers.flatMap(
    ({ keyframes }) => keyframes.findLast((keyframe) => keyframe.frameIndex <= frameIndex)?.commands ?? [],
  );
  return {
    sources: plan.sources.map(({ uri, startTimeUs, endTimeUs }) => {
      const timeUs = Math.min(
        startTimeUs + (frameIndex * plan.playbackRate * 1e6) / plan.frameRate,
        endTimeUs,
      );
      return `${/([a-z_]+)\.\w+$/.exec(uri)?.[1]}@${Math.round(timeUs / 1000)}`;
    }),
    texts: commands.flatMap((command) => (command.type === 'text' ? command.text : [])),
    layerHash: createHash('sha256').update(JSON.stringify(commands)).digest('hex').slice(0, 8),
  };
}

/** Writes valid MP4 files whose packets hold a `FakeFrame` as JSON. `readPacketFile` reads them back. */
export function createFakeVideoExporter(files: ContainerFiles) {
  const exporter = {
    /** Every plan that was passed to `renderSegment`. */
    plans: [] as SegmentPlan[],
    /** Can delay a segment, fail it or alter its plan. */
    beforeRender: (async () => undefined) as (plan: SegmentPlan, signal: AbortSignal) => unknown,
    getFontUris: async () => [],
    isEncoderSupported: async ({ width, height }: { width: number; height: number }) =>
      width * height <= 1920 * 1080,
    async renderSegment(
      originalPlan: SegmentPlan,
      onProgress: (fraction: number) => void,
      signal: AbortSignal,
    ) {
      const plan = { ...originalPlan };
      exporter.plans.push(plan);
      await exporter.beforeRender(plan, signal);
      throwIfCancelled(signal);
      const absentSource = plan.sources.find(({ uri }) => !existsSync(fileURLToPath(uri)));
      if (absentSource) throw new Error(`uri ${absentSource.uri} is absent`);
      const outputPath = path.relative(fileURLToPath(files.getUri('')), fileURLToPath(plan.outputUri));
      const payloads = Array.from({ length: plan.frameCount }, (_value, index) =>
        JSON.stringify(describeFrame(plan, index)),
      );
      await writePacketFile(await files.openByteSink(outputPath), { ...plan, payloads });
      onProgress(1);
    },
  };
  return exporter;
}

/** `stopTask` acts as the system does when it ends the task. */
export function createFakeBackgroundTask(mode: 'unlimited' | 'timeLimited' = 'unlimited') {
  const task = {
    stopTask: (() => undefined) as (reason: TaskStopReason) => void,
    startTask: jest.fn<ReturnType<BackgroundTask['startTask']>, Parameters<BackgroundTask['startTask']>>(
      async (_text, onStop) => {
        task.stopTask = onStop;
        return mode;
      },
    ),
    updateProgress: jest.fn(),
    finishTask: jest.fn(async () => undefined),
  };
  return task;
}
