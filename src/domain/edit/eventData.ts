import type { DisplayFormat } from '../format/displayFormat';
import type { EventTimeline } from '../recording/eventTimeline';
import type { TelemetryTrack } from '../telemetry/telemetrySample';
import type { VehicleDataSnapshot } from '../vehicleData/vehicleDataSnapshot';
import type { TimelineAnnotation } from './annotation';
import type { DirectorCut } from './directorCuts';

/** Everything besides the project that a frame depends on. */
export type EventData = {
  timeline: EventTimeline;
  /** Empty if the event has no telemetry. */
  track: TelemetryTrack;
  cuts: readonly DirectorCut[];
  annotations: readonly TimelineAnnotation[];
  snapshots: readonly VehicleDataSnapshot[];
  location: { city: string | null; street: string | null; lat: number | null; lon: number | null };
  format: DisplayFormat;
  settings: { areRearCamerasMirrored: boolean; assistVersion: string };
};
