import type { EventTimeline, TimelineSegment } from './eventTimeline';

export function getSourceEventIds(timeline: EventTimeline): string[] {
  return [...new Set(timeline.segments.map((segment) => segment.sourceEventId))];
}

/** An event has the id of its first source event. */
export function getEventId(timeline: EventTimeline): string {
  return (timeline.segments[0] as TimelineSegment).sourceEventId;
}
