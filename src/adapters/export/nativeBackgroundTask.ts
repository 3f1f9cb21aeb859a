import type { VideoExporterModule } from '../../../modules/video-exporter/videoExporterModule';
import { clamp } from '../../domain/math/clamp';
import type { BackgroundTask } from '../../services/backgroundTask';
import type { Clock } from '../../services/clock';

/** Android discards notification updates above five per second, which could drop the final one. */
const MIN_UPDATE_INTERVAL_MS = 500;

/** The export continues without its notification, so a failure to show one is not reported. */
function ignoreError(): void {}

export function createNativeBackgroundTask(
  nativeModule: VideoExporterModule,
  clock: Clock,
  isInForeground: () => boolean,
): BackgroundTask {
  let stopSubscription: { remove(): void } | undefined;
  let lastUpdateMs = -Infinity;

  return {
    async startTask({ title, subtitle }, onStop) {
      stopSubscription?.remove();
      stopSubscription = nativeModule.addListener('onTaskStop', (event) => onStop(event.reason));
      const isUnlimited = await nativeModule.startTask(title, subtitle);
      // Rendering does not wait for the user's answer.
      nativeModule.requestNotificationPermission().catch(ignoreError);
      return isUnlimited ? 'unlimited' : 'timeLimited';
    },
    updateProgress(progressFraction, subtitle) {
      const monotonicMs = clock.getMonotonicMs();
      if (monotonicMs - lastUpdateMs < MIN_UPDATE_INTERVAL_MS) return;
      lastUpdateMs = monotonicMs;
      // Swift traps when it converts NaN to an integer.
      nativeModule.updateTask(clamp(progressFraction || 0, 0, 1), subtitle).catch(ignoreError);
    },
    async finishTask(isSuccess, title) {
      stopSubscription?.remove();
      await nativeModule.finishTask(isSuccess, title, !isInForeground());
    },
  };
}
