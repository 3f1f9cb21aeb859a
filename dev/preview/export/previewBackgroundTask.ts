import { colors } from '../../../src/domain/overlay/colors';
import { FONT_FAMILIES } from '../../../src/domain/overlay/drawCommand';
import type { BackgroundTask, TaskStopReason } from '../../../src/services/backgroundTask';

type BackgroundTaskCall =
  | { name: 'startTask'; title: string; subtitle: string }
  | { name: 'updateProgress'; progressFraction: number; subtitle: string }
  | { name: 'finishTask'; isSuccess: boolean; title: string };

/** The system's side of the task, available to tests and the console as `window.backgroundTaskSystem`. */
export type BackgroundTaskSystem = {
  calls: BackgroundTaskCall[];
  /** What the next `startTask` returns. */
  mode: 'unlimited' | 'timeLimited';
  stopTask: (reason: TaskStopReason) => void;
};

const RESULT_DISPLAY_MS = 4000;

function createNotice(): {
  show: (title: string, subtitle: string, progress: number) => void;
  hide: () => void;
} {
  const notice = document.createElement('div');
  notice.ariaLabel = 'Lock screen activity';
  notice.style.cssText = `position: fixed; top: 0; right: 48px; z-index: 1; display: flex;
    gap: 8px; align-items: center; max-width: 70%; height: 18px; padding: 0 10px; border-radius: 0 0 9px 9px;
    background: ${colors.surfaceRaised}; color: ${colors.textPrimary};
    font: 11px ${FONT_FAMILIES[2]}; white-space: nowrap; pointer-events: none`;
  const label = notice.appendChild(document.createElement('span'));
  label.style.cssText = 'overflow: hidden; text-overflow: ellipsis';
  const bar = notice.appendChild(document.createElement('span'));
  bar.style.cssText = 'flex: none; width: 28px; height: 4px; border-radius: 2px';
  return {
    show(title, subtitle, progress) {
      label.textContent = title;
      notice.title = subtitle;
      bar.style.background = `linear-gradient(90deg, ${colors.accent} ${progress * 100}%, ${colors.track} 0)`;
      document.body.append(notice);
    },
    hide: () => notice.remove(),
  };
}

/** Shows at the top of the page what a phone shows on its lock screen. */
export function createPreviewBackgroundTask(): BackgroundTask {
  const notice = createNotice();
  const system: BackgroundTaskSystem = { calls: [], mode: 'unlimited', stopTask: () => undefined };
  Object.assign(window, { backgroundTaskSystem: system });
  let hideTimer: ReturnType<typeof setTimeout> | undefined;

  return {
    async startTask({ title, subtitle }, onStop) {
      system.calls.push({ name: 'startTask', title, subtitle });
      system.stopTask = onStop;
      clearTimeout(hideTimer);
      notice.show(title, subtitle, 0);
      return system.mode;
    },
    updateProgress(progressFraction, subtitle) {
      system.calls.push({ name: 'updateProgress', progressFraction, subtitle });
      notice.show(`${Math.floor(progressFraction * 100)}%`, subtitle, progressFraction);
    },
    async finishTask(isSuccess, title) {
      system.calls.push({ name: 'finishTask', isSuccess, title });
      notice.show(title, '', isSuccess ? 1 : 0);
      hideTimer = setTimeout(notice.hide, RESULT_DISPLAY_MS);
    },
  };
}
