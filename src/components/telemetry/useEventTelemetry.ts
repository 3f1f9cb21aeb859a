import { useAtomValue } from 'jotai';
import { useState } from 'react';
import type { EventTimeline } from '../../domain/recording/eventTimeline';
import { getEventId } from '../../domain/recording/timelineIds';
import { getEventTelemetryAtom, type EventTelemetry } from '../../storage/telemetry/eventTelemetry';

/**
 * Never suspends. Every caller with the same `timeline` object shares one track and one analysis. When a probe,
 * copy or repair replaces the event's timeline, the previous result stays until the new one is loaded.
 */
export function useEventTelemetry(timeline: EventTimeline): EventTelemetry {
  const telemetry = useAtomValue(getEventTelemetryAtom(timeline));
  const eventId = getEventId(timeline);
  const [shown, setShown] = useState({ eventId, telemetry });
  if (telemetry.status === 'loading' && shown.eventId === eventId) return shown.telemetry;
  if (shown.telemetry !== telemetry || shown.eventId !== eventId) setShown({ eventId, telemetry });
  return telemetry;
}
