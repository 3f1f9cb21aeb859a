import type { ViewProps } from 'react-native';
import { formatDuration, formatTimecode } from '../../domain/format/formatTime';
import type { TimeRange } from '../../domain/time/timeRange';
import type { Playback } from '../playback/playback';
import { useEventTimeSelector } from '../playback/useEventTimeSelector';

const STEP_COUNT = 20;

function toWholeSeconds(eventTimeMs: number): number {
  return Math.floor(eventTimeMs / 1000);
}

/** Returns the props that make a scrubbed view a slider for screen readers. It renders once a second. */
export function useSeekAccessibility(playback: Playback, visibleRange: TimeRange): ViewProps {
  const seconds = useEventTimeSelector(playback, toWholeSeconds);
  const { durationMs } = playback.getTimeline();
  const stepMs = (visibleRange.endMs - visibleRange.startMs) / STEP_COUNT;
  return {
    accessible: true,
    role: 'slider',
    'aria-label': 'Timeline',
    'aria-valuemin': 0,
    'aria-valuemax': toWholeSeconds(durationMs),
    'aria-valuenow': seconds,
    'aria-valuetext': `${formatTimecode(seconds * 1000)} of ${formatDuration(durationMs)}`,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      playback.seek(playback.getEventTimeMs() + (nativeEvent.actionName === 'increment' ? stepMs : -stepMs)),
  };
}
