import { useAtomValue } from 'jotai';
import type { EventTimeline } from '../../domain/recording/eventTimeline';
import { getEventTelemetryAtom, type EventTelemetry } from '../../storage/telemetry/eventTelemetry';

/** Never suspends. Every caller with the same `timeline` object shares one track and one analysis. */
export function useEventTelemetry(timeline: EventTimeline): EventTelemetry {
  return useAtomValue(getEventTelemetryAtom(timeline));
}
