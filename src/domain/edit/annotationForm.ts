import { formatDuration, formatHundredths, formatTimecode } from '../format/formatTime';
import { clamp } from '../math/clamp';
import { annotationInputSchema, MAX_ANNOTATION_NAME_LENGTH, type AnnotationInput } from './annotation';

/** The text of the annotation sheet's fields. */
export type AnnotationForm = { name: string; color: string; startText: string; endText: string };

export type AnnotationFormErrors = Partial<Record<'name' | 'startText' | 'endText', string>>;

export type AnnotationFormResult =
  { status: 'valid'; input: AnnotationInput } | { status: 'invalid'; errors: AnnotationFormErrors };

export const ANNOTATION_COLORS = [
  { label: 'Yellow', color: '#FFD84D' },
  { label: 'Orange', color: '#FF9557' },
  { label: 'Pink', color: '#FF7EB6' },
  { label: 'Purple', color: '#B693FF' },
  { label: 'Blue', color: '#6FC3FF' },
  { label: 'Green', color: '#5FE0A0' },
] as const;

const DEFAULT_DURATION_MS = 3000;
/** The player shows a rounded duration, so a typed end can pass the exact one by this much. */
const END_TOLERANCE_MS = 500;
const TIME_FORMAT_ERROR = 'Use a time like 0:05.';

/** Returns "0:05", or "0:05.25" between whole seconds. */
function formatTimeInput(timeMs: number): string {
  return formatTimecode(timeMs) + formatHundredths(timeMs).replace('.00', '');
}

/** Reads "65", "1:05", "1:05.25" or "1:01:05", also with a decimal comma. Returns null for anything else. */
export function parseTimeInput(text: string): number | null {
  const timeText = text.normalize('NFKC').trim().replace(',', '.');
  if (!/^\d+(:[0-5]?\d){0,2}(\.\d*)?$/.test(timeText)) return null;
  return Math.round(timeText.split(':').reduce((total, part) => total * 60 + Number(part), 0) * 1000);
}

export function toAnnotationForm({ name, color, startMs, endMs }: AnnotationInput): AnnotationForm {
  return { name, color, startText: formatTimeInput(startMs), endText: formatTimeInput(endMs) };
}

/** Returns the form of a new annotation that covers `eventTimeMs`, or ends there at the end of the event. */
export function createAnnotationForm(eventTimeMs: number, durationMs: number): AnnotationForm {
  const startMs = Math.max(Math.min(eventTimeMs, durationMs - 1000), 0);
  const endMs = Math.min(startMs + DEFAULT_DURATION_MS, durationMs);
  return toAnnotationForm({ name: '', color: ANNOTATION_COLORS[0].color, startMs, endMs });
}

export function validateAnnotationForm(form: AnnotationForm, durationMs: number): AnnotationFormResult {
  const [startMs, endMs] = [parseTimeInput(form.startText), parseTimeInput(form.endText)];
  const range = { startMs: startMs ?? 0, endMs: Math.min(endMs ?? durationMs, durationMs) };
  const { data: input, error } = annotationInputSchema.safeParse({
    name: form.name,
    color: form.color,
    ...range,
  });
  const findIssue = (field: keyof AnnotationInput): string | undefined =>
    error?.issues.find((issue) => issue.path[0] === field)?.code;
  const eventEndError = `The video ends at ${formatDuration(durationMs)}.`;

  const errors: AnnotationFormErrors = {};
  if (findIssue('name') === 'too_small') errors.name = 'Enter a name.';
  if (findIssue('name') === 'too_big') errors.name = `Use ${MAX_ANNOTATION_NAME_LENGTH} characters or fewer.`;
  if (startMs === null) errors.startText = TIME_FORMAT_ERROR;
  else if (startMs >= durationMs) errors.startText = eventEndError;
  if (endMs === null) errors.endText = TIME_FORMAT_ERROR;
  else if (endMs > durationMs + END_TOLERANCE_MS) errors.endText = eventEndError;
  else if (findIssue('endMs') && !errors.startText) errors.endText = 'End after the start.';
  return input && Object.keys(errors).length === 0
    ? { status: 'valid', input }
    : { status: 'invalid', errors };
}

/** Moves one end by `stepMs` inside the event, and pushes the other end along rather than passing it. */
export function stepFormTime(
  form: AnnotationForm,
  field: 'startText' | 'endText',
  stepMs: number,
  durationMs: number,
): AnnotationForm {
  const minLengthMs = Math.min(Math.abs(stepMs), durationMs);
  let startMs = parseTimeInput(form.startText) ?? 0;
  let endMs = Math.min(parseTimeInput(form.endText) ?? durationMs, durationMs);
  if (field === 'startText') {
    startMs = clamp(startMs + stepMs, 0, durationMs - minLengthMs);
    if (endMs <= startMs) endMs = startMs + minLengthMs;
  } else {
    endMs = clamp(endMs + stepMs, minLengthMs, durationMs);
    if (startMs >= endMs) startMs = endMs - minLengthMs;
  }
  return toAnnotationForm({ ...form, startMs, endMs });
}
