import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import type { EventData } from '../../domain/edit/eventData';
import type { VehicleDataSnapshot } from '../../domain/vehicleData/vehicleDataSnapshot';
import { readEventData } from '../../storage/edit/eventData';
import type { OpenedEvent } from '../../storage/library/openedEvent';
import { useEventTelemetry } from '../telemetry/useEventTelemetry';

/** The result has an empty track until the telemetry is read. */
export function useEventData(event: OpenedEvent, snapshots: readonly VehicleDataSnapshot[]): EventData {
  const { track } = useEventTelemetry(event.timeline);
  return useAtomValue(
    useMemo(() => atom((get) => readEventData(get, event, track, snapshots)), [event, track, snapshots]),
  );
}
