import Papa from 'papaparse';
import type { TimelineAnnotation } from '../edit/annotation';
import { convertKilometers } from '../format/formatMeasurement';
import { findSegmentAt, getLocalMsAt, type EventTimeline } from '../recording/eventTimeline';
import { listTelemetryClips } from '../telemetry/readEventTelemetry';
import type { AssistState, TelemetrySample, TelemetryTrack } from '../telemetry/telemetrySample';
import { isTimeInRange, type TimeRange } from '../time/timeRange';

export type TelemetryTable = {
  timeline: EventTimeline;
  range: TimeRange;
  /** The samples in `range`. */
  track: TelemetryTrack;
  annotations: readonly TimelineAnnotation[];
};

type Column = [header: string, getValue: (sample: TelemetrySample, table: TelemetryTable) => unknown];

export const ASSIST_LABELS: Record<AssistState, string> = {
  off: 'Off',
  autosteer: 'Autosteer',
  selfDriving: 'Self-driving',
  cruiseControl: 'Cruise control',
};

/** Excel reads a file without it in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
const ROWS_PER_CHUNK = 500;
const MILE_FORMAT = { distanceUnit: 'mile', temperatureUnit: 'fahrenheit', hourCycle: '24' } as const;

/** Returns a number, because the formula guard would turn a negative value in a string into text. */
function roundToDecimals(value: number | null, decimalCount: number): number | null {
  return value === null ? null : Number(value.toFixed(decimalCount));
}

function formatLocalTime({ eventTimeMs }: TelemetrySample, { timeline }: TelemetryTable): string {
  return new Date(Math.round(getLocalMsAt(timeline, eventTimeMs))).toISOString().slice(0, -1);
}

function describeTiming({ eventTimeMs }: TelemetrySample, { timeline }: TelemetryTable): string {
  const [clip] = listTelemetryClips(findSegmentAt(timeline, eventTimeMs));
  return clip?.repairedFrom ? 'estimated' : 'recorded';
}

function listAnnotationNames({ eventTimeMs }: TelemetrySample, { annotations }: TelemetryTable): string {
  return annotations
    .filter((annotation) => isTimeInRange(eventTimeMs, annotation))
    .map(({ name }) => name)
    .join(' | ');
}

const COLUMNS: readonly Column[] = [
  ['Time (car clock)', formatLocalTime],
  ['Elapsed (s)', (sample, { range }) => roundToDecimals((sample.eventTimeMs - range.startMs) / 1000, 3)],
  ['Speed (km/h)', (sample) => roundToDecimals(sample.speedKph, 2)],
  ['Speed (mph)', (sample) => roundToDecimals(convertKilometers(sample.speedKph, MILE_FORMAT), 2)],
  ['Gear', (sample) => sample.gear],
  ['Accelerator (%)', (sample) => roundToDecimals(sample.accelPct, 1)],
  ['Brake pedal (1 = pressed)', (sample) => Number(sample.brake)],
  ['Steering wheel (deg right)', (sample) => roundToDecimals(sample.steeringDeg, 1)],
  ['Left signal (1 = on)', (sample) => Number(sample.blinkerL)],
  ['Right signal (1 = on)', (sample) => Number(sample.blinkerR)],
  ['Driver assistance', (sample) => ASSIST_LABELS[sample.assistState]],
  ['Latitude (deg)', (sample) => roundToDecimals(sample.lat, 6)],
  ['Longitude (deg)', (sample) => roundToDecimals(sample.lon, 6)],
  ['Heading (deg from north)', (sample) => roundToDecimals(sample.headingDeg, 1)],
  ['Lateral acceleration (m/s2 right)', (sample) => roundToDecimals(sample.ax, 3)],
  ['Longitudinal acceleration (m/s2 rearward)', (sample) => roundToDecimals(sample.ay, 3)],
  ['Vertical acceleration (m/s2)', (sample) => roundToDecimals(sample.az, 3)],
  ['Timing', describeTiming],
  ['Annotations', listAnnotationNames],
];

function formatRows(rows: unknown[][]): string {
  // A spreadsheet that splits at semicolons starts a cell there too, so those get the guard as well.
  const text = Papa.unparse(rows, { newline: LINE_END, escapeFormulae: /^[=+\-@\t\r]/ });
  return `${text.replace(/;(?=[=+\-@])/g, ";'")}${LINE_END}`;
}

/** Yields the file in parts, with one row for each sample. */
export function* generateTelemetryCsv(table: TelemetryTable): Generator<string> {
  yield BYTE_ORDER_MARK + formatRows([COLUMNS.map(([header]) => header)]);
  for (let index = 0; index < table.track.length; index += ROWS_PER_CHUNK) {
    const samples = table.track.slice(index, index + ROWS_PER_CHUNK);
    yield formatRows(samples.map((sample) => COLUMNS.map(([, getValue]) => getValue(sample, table))));
  }
}
