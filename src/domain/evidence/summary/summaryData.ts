import type { DisplayFormat } from '../../format/displayFormat';
import { formatClockTime } from '../../format/formatTime';
import type { Camera } from '../../recording/camera';
import type { EventKind } from '../../recording/eventSummary';
import { getLocalMsAt, type EventTimeline } from '../../recording/eventTimeline';
import { toLocalMs } from '../../time/localTimestamp';
import type { TimeRange } from '../../time/timeRange';
import type { EvidenceFile, EvidencePlan } from '../planEvidence';
import type { TelemetryTable } from '../telemetryCsv';

export type SummaryPicture = { jpegBase64: string; camera: Camera; eventTimeMs: number };

type ClockContext = { timeline: EventTimeline; format: DisplayFormat };

export type SummaryData = TelemetryTable &
  Pick<EvidencePlan, 'origins' | 'info'> & {
    kind: EventKind;
    cameras: readonly Camera[];
    files: readonly EvidenceFile[];
    /** Selected files that the source no longer holds. */
    missingFileCount: number;
    hasViewingCopy: boolean;
    picture: SummaryPicture | null;
    format: DisplayFormat;
    createdLocalMs: number;
    appVersion: string;
  };

/** Returns the end of `range` on the car's clock. The next segment can start minutes later. */
export function formatRangeEndClock({ timeline, format }: ClockContext, { endMs }: TimeRange): string {
  return formatClockTime(getLocalMsAt(timeline, endMs - 1) + 1, format, { hasSeconds: true });
}

/** Returns the car's clock as "4:42:10 PM". */
export function formatEventClock({ timeline, format }: ClockContext, eventTimeMs: number): string {
  return formatClockTime(getLocalMsAt(timeline, eventTimeMs), format, { hasSeconds: true });
}

/** Returns the event time of the trigger in `info`, or null if no selected footage shows that moment. */
export function findTriggerInRange({
  timeline,
  range,
  info,
}: Pick<SummaryData, 'timeline' | 'range' | 'info'>): number | null {
  if (!info?.triggerLocalTime) return null;
  for (const { timestamp, startMs, durationMs } of timeline.segments) {
    const offsetMs = toLocalMs(info.triggerLocalTime) - toLocalMs(timestamp);
    const eventTimeMs = startMs + offsetMs;
    const isSelected = eventTimeMs >= range.startMs && eventTimeMs <= range.endMs;
    if (offsetMs >= 0 && offsetMs <= durationMs && isSelected) return eventTimeMs;
  }
  return null;
}
