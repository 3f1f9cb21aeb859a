import { analyzeDrive, type DriveAnalysis } from '../../analysis/analyzeDrive';
import type { HardBrakingMarker } from '../../analysis/hardBraking';
import { formatDistance, formatSpeedValue, getSpeedUnitLabel } from '../../format/formatMeasurement';
import { findSampleAt } from '../../telemetry/telemetrySample';
import { ASSIST_LABELS } from '../telemetryCsv';
import { html, type Html } from './html';
import { renderSpeedChart, type KeyedRange } from './renderSpeedChart';
import { formatEventClock, type SummaryData } from './summaryData';

type ListEntry = KeyedRange & { text: string };

/** The most that fit on the page. */
const MAX_LIST_LENGTH = 5;
const ANNOTATION_KEYS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const MAX_ANNOTATION_COUNT_WITHOUT_CHART = 14;

function formatSpeed({ format }: SummaryData, speedKph: number): string {
  return `${formatSpeedValue(speedKph, format)} ${getSpeedUnitLabel(format)}`;
}

/** The strongest markers get a key and a list entry. */
function listBrakingEntries(data: SummaryData, markers: HardBrakingMarker[]): ListEntry[] {
  const strongestMarkers = [...markers]
    .sort((first, second) => second.peakDecelerationG - first.peakDecelerationG)
    .slice(0, MAX_LIST_LENGTH);
  const listedMarkers = markers.filter((marker) => strongestMarkers.includes(marker));
  return markers.map((marker) => {
    const speeds = `${formatSpeedValue(marker.startSpeedKph, data.format)} to ${formatSpeed(data, marker.endSpeedKph)}`;
    const seconds = ((marker.endMs - marker.startMs) / 1000).toFixed(1);
    const key = listedMarkers.includes(marker) ? String(listedMarkers.indexOf(marker) + 1) : '';
    return {
      ...marker,
      key,
      text: `${speeds} in ${seconds} s, peak ${marker.peakDecelerationG.toFixed(2)} g`,
    };
  });
}

function listAnnotationEntries({ annotations }: SummaryData, maxCount: number): ListEntry[] {
  return annotations.map(({ startMs, endMs, name }, index) => {
    return { startMs, endMs, key: index < maxCount ? ANNOTATION_KEYS.charAt(index) : '', text: name };
  });
}

function renderList(data: SummaryData, title: string, entries: ListEntry[], keyClass = ''): Html {
  const listedEntries = entries.filter(({ key }) => key !== '');
  const unlistedCount = entries.length - listedEntries.length;
  const items = listedEntries.map(
    ({ key, startMs, text }) =>
      html`<li>
        <b class="${keyClass}">${key}</b><time class="muted">${formatEventClock(data, startMs)}</time>
        <bdi>${text}</bdi>
      </li>`,
  );
  return html`<section>
    <h2>${title}</h2>
    <ul>
      ${items} ${entries.length === 0 && html`<li class="muted">None in this time range.</li>`}
      ${unlistedCount > 0 && html`<li class="muted">And ${unlistedCount} more.</li>`}
    </ul>
  </section>`;
}

function describeAssist({ track }: SummaryData): string {
  const states = [...new Set(track.map(({ assistState }) => assistState))];
  if (states.length > 1) return states.includes('off') ? 'Part of the time' : 'On';
  return ASSIST_LABELS[states[0] ?? 'off'];
}

function renderFigures(data: SummaryData, analysis: DriveAnalysis, triggerEventTimeMs: number | null): Html {
  const triggerSample = triggerEventTimeMs === null ? null : findSampleAt(data.track, triggerEventTimeMs);
  const figures: [label: string, value: string | null][] = [
    ['At the trigger', triggerSample && formatSpeed(data, triggerSample.speedKph)],
    ['Top speed', formatSpeed(data, analysis.topSpeed.speedKph)],
    ['Distance', formatDistance(analysis.distanceKm, data.format)],
    ['Peak force', `${analysis.peakGForce.gForce.toFixed(2)} g`],
    ['Driver assistance', describeAssist(data)],
  ];
  return html`<div class="figures">
    ${figures.map(([label, value]) => value !== null && html`<p><span class="muted">${label}</span><b>${value}</b></p>`)}
  </div>`;
}

/** Returns the speed, braking and annotation sections. `triggerEventTimeMs` is null outside the range. */
export function renderDrive(data: SummaryData, triggerEventTimeMs: number | null): Html {
  const analysis = analyzeDrive(data.track);
  const annotationsTitle = 'Annotations by the sender';
  if (!analysis) {
    return html`<section>
        <h2>Speed and braking</h2>
        <p class="muted">
          No speed or braking data was found in this time range. A car usually records none while it is
          parked.
        </p>
      </section>
      ${renderList(data, annotationsTitle, listAnnotationEntries(data, MAX_ANNOTATION_COUNT_WITHOUT_CHART))}`;
  }
  const braking = listBrakingEntries(data, analysis.hardBrakingMarkers);
  const annotations = listAnnotationEntries(data, MAX_LIST_LENGTH);
  return html`<section>
      <h2>Speed (${getSpeedUnitLabel(data.format)})</h2>
      ${renderFigures(data, analysis, triggerEventTimeMs)}
      ${renderSpeedChart(data, analysis, { braking, annotations, triggerEventTimeMs })}
    </section>
    <div class="columns">
      ${renderList(data, 'Hard braking', braking, 'braking')}
      ${renderList(data, annotationsTitle, annotations)}
    </div>`;
}
