import { z } from 'zod';
import { localTimestampSchema, type LocalTimestamp } from '../time/localTimestamp';
import { cameraSchema, type Camera } from './camera';
import { createLocalTimestamp } from './fileNames';

/** The car writes about 200 bytes. A larger file counts as unreadable. */
export const MAX_EVENT_JSON_BYTES = 64 * 1024;
const MAX_TEXT_LENGTH = 200;

/** Indexed by the `camera` value. The numbering comes from other projects' measurements. */
const CAMERAS_BY_NUMBER: readonly Camera[] = [
  'front',
  'front',
  'front',
  'leftPillar',
  'rightPillar',
  'leftRepeater',
  'rightRepeater',
  'back',
];

/** The content of event.json. */
export const eventInfoSchema = z.object({
  triggerLocalTime: localTimestampSchema.nullable(),
  city: z.string().nullable(),
  street: z.string().nullable(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  reason: z.string().nullable(),
  camera: cameraSchema.nullable(),
});

export type EventInfo = z.infer<typeof eventInfoSchema>;

/** A zone suffix is dropped: the value is the car's wall clock, whatever a tool appended. */
function parseTriggerTime(text: string): LocalTimestamp | null {
  const [, date, hours, minutes, seconds] =
    /^(\d{4}-\d{2}-\d{2})[T ](\d{2}):(\d{2}):(\d{2})/.exec(text) ?? [];
  return date && hours && minutes ? createLocalTimestamp(date, hours, minutes, seconds) : null;
}

const textSchema = z.string().trim().min(1);
const decimalTextSchema = textSchema.transform((text) => Number(text.replace(',', '.')));
const numberSchema = z.union([z.number(), decimalTextSchema]);

/** One invalid field does not discard the others. */
function allowInvalid<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().catch(null);
}

/** A label is shown on one line and searched, so control characters and other spaces become plain spaces. */
const labelSchema = allowInvalid(
  z.string().transform(
    (text) =>
      text
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        .slice(0, MAX_TEXT_LENGTH) || null,
  ),
);

const eventJsonSchema = z.object({
  timestamp: allowInvalid(textSchema.transform(parseTriggerTime)),
  city: labelSchema,
  street: labelSchema,
  est_lat: allowInvalid(numberSchema.pipe(z.number().min(-90).max(90))),
  est_lon: allowInvalid(numberSchema.pipe(z.number().min(-180).max(180))),
  reason: labelSchema,
  camera: allowInvalid(numberSchema.transform((cameraNumber) => CAMERAS_BY_NUMBER[cameraNumber] ?? null)),
});

/** Returns null if `bytes` is not a JSON object. */
export function parseEventJson(bytes: Uint8Array): EventInfo | null {
  try {
    const fields = eventJsonSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
    const { est_lat: lat, est_lon: lon } = fields;
    const hasPosition = lat !== null && lon !== null && (lat !== 0 || lon !== 0);
    return {
      triggerLocalTime: fields.timestamp,
      city: fields.city,
      street: fields.street,
      lat: hasPosition ? lat : null,
      lon: hasPosition ? lon : null,
      reason: fields.reason,
      camera: fields.camera,
    };
  } catch {
    return null;
  }
}
