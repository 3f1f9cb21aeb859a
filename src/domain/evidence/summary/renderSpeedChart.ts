import type { DriveAnalysis } from '../../analysis/analyzeDrive';
import { downsampleSpeed } from '../../analysis/downsampleSpeed';
import { getSpeedAxisMaximum } from '../../analysis/speedChart';
import { convertKilometers, getSpeedUnitLabel } from '../../format/formatMeasurement';
import { clamp } from '../../math/clamp';
import { convertTimeToX } from '../../playback/timeScale';
import type { TimeRange } from '../../time/timeRange';
import { html, type Html } from './html';
import { formatEventClock, formatRangeEndClock, type SummaryData } from './summaryData';

/** A range that the chart marks with the key of its list entry. */
export type KeyedRange = TimeRange & { key: string };

type ChartMarks = { braking: KeyedRange[]; annotations: KeyedRange[]; triggerEventTimeMs: number | null };

const PLOT = { left: 26, top: 16, width: 660, height: 100 };
const PLOT_BOTTOM = PLOT.top + PLOT.height;
const CHART_HEIGHT = PLOT_BOTTOM + 32;
const BUCKET_COUNT = 330;
const MIN_MARK_WIDTH = 2;
const TIME_LABEL_ANCHORS = ['start', 'middle', 'middle', 'middle', 'end'];

export function renderSpeedChart(data: SummaryData, analysis: DriveAnalysis, marks: ChartMarks): Html {
  const { range, track, format } = data;
  const axisMaximum = getSpeedAxisMaximum(analysis.topSpeed.speedKph, format);
  const getX = (eventTimeMs: number): number =>
    Math.round(10 * clamp(convertTimeToX({ range, width: PLOT.width }, eventTimeMs), 0, PLOT.width)) / 10 +
    PLOT.left;
  const getY = (speed: number): number =>
    Math.round(10 * (PLOT_BOTTOM - (PLOT.height * speed) / axisMaximum)) / 10;
  const getWidth = ({ startMs, endMs }: TimeRange): string =>
    Math.max(getX(endMs) - getX(startMs), MIN_MARK_WIDTH).toFixed(1);

  const gridLines = [0, axisMaximum / 2, axisMaximum].map(
    (speed) =>
      html`<path d="M${PLOT.left} ${getY(speed)}h${PLOT.width}" stroke="#dcdee2" />
        <text x="${PLOT.left - 6}" y="${getY(speed) + 3}" text-anchor="end">${speed}</text>`,
  );
  const timeLabels = TIME_LABEL_ANCHORS.map((anchor, index) => {
    const eventTimeMs =
      range.startMs + ((range.endMs - range.startMs) * index) / (TIME_LABEL_ANCHORS.length - 1);
    const label = anchor === 'end' ? formatRangeEndClock(data, range) : formatEventClock(data, eventTimeMs);
    return html`<text x="${getX(eventTimeMs)}" y="${CHART_HEIGHT - 3}" text-anchor="${anchor}"
      >${label}</text
    >`;
  });
  const curves = downsampleSpeed(track, range, BUCKET_COUNT).map((samples) => {
    const points = samples.map(
      ({ eventTimeMs, speedKph }) => `${getX(eventTimeMs)} ${getY(convertKilometers(speedKph, format))}`,
    );
    const line = `M${points.join('L')}`;
    return html`<path d="${line}V${PLOT_BOTTOM}H${getX(samples[0]?.eventTimeMs ?? 0)}Z" fill="#11131710" />
      <path d="${line}" fill="none" stroke="#111317" stroke-width="1.6" stroke-linejoin="round" />`;
  });
  const brakingBands = marks.braking.map(
    (mark) =>
      html`<path
          d="M${getX(mark.startMs)} ${PLOT.top}h${getWidth(mark)}V${PLOT_BOTTOM}H${getX(mark.startMs)}Z"
          fill="#c4261d33"
        />
        <text class="key braking" x="${getX(mark.startMs) + 2}" y="${PLOT_BOTTOM - 4}">${mark.key}</text>`,
  );
  const annotationBars = marks.annotations.map(
    (mark) =>
      html`<path
          d="M${getX(mark.startMs)} ${PLOT_BOTTOM + 4}h${getWidth(mark)}"
          stroke="#111317"
          stroke-width="2"
        />
        <text class="key" x="${getX(mark.startMs)}" y="${PLOT_BOTTOM + 16}">${mark.key}</text>`,
  );
  const triggerX = marks.triggerEventTimeMs === null ? null : getX(marks.triggerEventTimeMs);
  const triggerLine =
    triggerX !== null &&
    html`<path d="M${triggerX} ${PLOT.top - 3}V${PLOT_BOTTOM}" stroke="#111317" stroke-dasharray="2 2" />
      <text class="key" x="${clamp(triggerX, PLOT.left + 20, PLOT.width)}" y="9" text-anchor="middle"
        >Trigger</text
      >`;

  const viewBox = `0 0 ${PLOT.left + PLOT.width + 2} ${CHART_HEIGHT}`;
  return html`<svg
    viewBox="${viewBox}"
    role="img"
    aria-label="Speed in ${getSpeedUnitLabel(format)} over time"
  >
    ${[gridLines, brakingBands, curves, annotationBars, triggerLine, timeLabels]}
  </svg>`;
}
