import { EVENT_KIND_LABELS, formatEventTitle } from '../../format/formatEvent';
import { formatCount } from '../../format/formatMeasurement';
import { formatClockTime, formatDate, formatDuration, formatWeekday } from '../../format/formatTime';
import { CAMERA_LABELS } from '../../recording/camera';
import { getLocalMsAt } from '../../recording/eventTimeline';
import type { Manifest } from '../../recording/manifest';
import { describeReason } from '../../recording/reason';
import { findSampleAt } from '../../telemetry/telemetrySample';
import { toLocalMs } from '../../time/localTimestamp';
import { countOriginalClips, GENERATED_FILE_NAMES, type EvidenceFile } from '../planEvidence';
import { html, type Html } from './html';
import { renderDrive } from './renderDrive';
import { findTriggerInRange, formatEventClock, formatRangeEndClock, type SummaryData } from './summaryData';
import { SUMMARY_STYLE } from './summaryStyle';

type Definition = [term: string, description: string | null | false];

const ORIGIN_LABELS: Record<Manifest['origin']['kind'], string> = {
  drive: 'USB drive',
  cloud: 'Cloud folder',
  hub: 'Wi-Fi hub',
  photos: 'Photos video',
};

const MAX_LARGE_TITLE_LENGTH = 44;

function renderDefinitions(definitions: Definition[], className = ''): Html {
  const rows = definitions.map(
    ([term, description]) =>
      !!description &&
      html`<dt>${term}</dt>
        <dd><span>${description}</span></dd>`,
  );
  return html`<dl class="${className}">${rows}</dl>`;
}

function describeClock({ kind, timeline: { utcOffsetMinutes } }: SummaryData): string {
  if (kind === 'imported') return "From the video's name or date, else the time of import";
  if (utcOffsetMinutes === null) return "The car's local time";
  const offsetText = new Date(Math.abs(utcOffsetMinutes) * 60_000).toISOString().slice(11, 16);
  return `The car's local time, UTC${utcOffsetMinutes < 0 ? '−' : '+'}${offsetText}`;
}

function describePosition(data: SummaryData, triggerEventTimeMs: number | null): string | null {
  const triggerSample = triggerEventTimeMs === null ? null : findSampleAt(data.track, triggerEventTimeMs);
  const candidates = [
    { position: triggerSample, note: 'at the trigger' },
    { position: data.track.find(({ lat }) => lat !== null), note: 'at the start' },
    { position: data.info, note: "car's estimate" },
  ];
  const { position, note } = candidates.find((item) => typeof item.position?.lat === 'number') ?? {};
  return position ? `${position.lat?.toFixed(5)}, ${position.lon?.toFixed(5)} (${note})` : null;
}

function renderFacts(data: SummaryData, triggerEventTimeMs: number | null): Html {
  const { kind, info, cameras, origins, format } = data;
  const reason = describeReason(info?.reason ?? null);
  const strengthText =
    typeof reason?.impactStrength === 'number' ? `, strength ${reason.impactStrength}` : '';
  const triggerLocalMs = info?.triggerLocalTime ? toLocalMs(info.triggerLocalTime) : null;
  const triggerText =
    triggerLocalMs !== null &&
    `${formatClockTime(triggerLocalMs, format, { hasSeconds: true })}${triggerEventTimeMs === null ? ' (outside this time range)' : ''}`;
  const sourceTexts = origins.map((origin) => `${ORIGIN_LABELS[origin.kind]} “${origin.name}”`);
  return renderDefinitions([
    ['Reason', reason ? `${reason.label}${strengthText} (${EVENT_KIND_LABELS[kind]})` : 'Not recorded'],
    ['Trigger', triggerText],
    ['Position', describePosition(data, triggerEventTimeMs) ?? 'Not recorded'],
    ['Cameras', kind !== 'imported' && cameras.map((camera) => CAMERA_LABELS[camera]).join(', ')],
    ['Clock', describeClock(data)],
    ['Source', [...new Set(sourceTexts)].join(', ')],
  ]);
}

function renderFiles({ files, missingFileCount, track, hasViewingCopy }: SummaryData): Html {
  const countFiles = (role: EvidenceFile['role']): number =>
    files.filter((file) => file.role === role).length;
  const originalsText = [
    `${formatCount(countOriginalClips(files), 'whole clip')}${countFiles('eventJson') > 0 ? ' and event.json' : ''}, byte for byte as imported.`,
    countFiles('damagedOriginal') > 0 && `Damaged when imported: ${countFiles('damagedOriginal')}.`,
    missingFileCount > 0 && `Left out because the source no longer holds them: ${missingFileCount}.`,
  ];
  const repairedText = `${formatCount(countFiles('repairedCopy'), 'playable clip')} rebuilt from damaged originals. The pictures are unchanged; their timing is estimated.`;
  const definitions: Definition[] = [
    ['originals/', originalsText.filter(Boolean).join(' ')],
    ['repaired/', countFiles('repairedCopy') > 0 && repairedText],
    [
      GENERATED_FILE_NAMES.telemetry,
      track.length > 0 && `${formatCount(track.length, 'reading')} that the car embedded in its video.`,
    ],
    [
      GENERATED_FILE_NAMES.viewingCopy,
      hasViewingCopy && 'Not an original: re-encoded, unmirrored, in real time, with the timestamp added.',
    ],
    [GENERATED_FILE_NAMES.checksums, 'The SHA-256 hash of every other file.'],
  ];
  return html`<section>
    <h2>In this package</h2>
    ${renderDefinitions(definitions, 'files')}
  </section>`;
}

function renderPicture(data: SummaryData): Html | null {
  if (!data.picture) return null;
  const { jpegBase64, camera, eventTimeMs } = data.picture;
  const caption = `${data.kind === 'imported' ? 'Video' : `${CAMERA_LABELS[camera]} camera`} at ${formatEventClock(data, eventTimeMs)}`;
  return html`<figure>
    <img src="data:image/jpeg;base64,${jpegBase64}" alt="" />
    <figcaption>${caption}</figcaption>
  </figure>`;
}

/** Returns an HTML document that loads nothing, runs no script and prints on one page. */
export function renderSummary(data: SummaryData): string {
  const { kind, info, timeline, range, createdLocalMs, format } = data;
  const title = formatEventTitle({ kind, city: info?.city ?? null, street: info?.street ?? null });
  const startLocalMs = getLocalMsAt(timeline, range.startMs);
  const triggerEventTimeMs = findTriggerInRange(data);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Dashcam evidence, ${formatDate(startLocalMs)}</title>
        <style>
          ${SUMMARY_STYLE}
        </style>
      </head>
      <body>
        <header>
          <p class="eyebrow muted">Dashcam evidence summary</p>
          <h1 class="${title.length > MAX_LARGE_TITLE_LENGTH && 'long'}">${title}</h1>
          <p>
            ${formatWeekday(startLocalMs)}, ${formatDate(startLocalMs)} ·
            ${formatEventClock(data, range.startMs)} to ${formatRangeEndClock(data, range)}
            <span class="muted">(${formatDuration(range.endMs - range.startMs)} of footage)</span>
          </p>
        </header>
        <div class="columns">${renderPicture(data)} ${renderFacts(data, triggerEventTimeMs)}</div>
        ${renderDrive(data, triggerEventTimeMs)} ${renderFiles(data)}
        <footer>
          <p>
            To check the files, run <code>sha256sum -c ${GENERATED_FILE_NAMES.checksums}</code> in the
            unzipped folder. The hashes cover the files as imported into the app, and are not a signature by
            the car. teslausb, a Wi-Fi hub, overwrites four bytes of some clips, so a clip that came through
            it can differ from the one on the car's drive.
          </p>
          <p>
            Made with Dashcam Video Viewer ${data.appVersion} on ${formatDate(createdLocalMs)} at
            ${formatClockTime(createdLocalMs, format)}. Readings are the car's own and are not calibrated
            measurements.
          </p>
        </footer>
      </body>
    </html>`.markup;
}
