import { z } from 'zod';
import { localTimestampSchema } from '../time/localTimestamp';
import { cameraSchema } from './camera';

export const EVENT_KINDS = ['recent', 'saved', 'sentry', 'imported'] as const;

export type EventKind = (typeof EVENT_KINDS)[number];

export const SOURCE_KINDS = ['drive', 'cloud', 'hub'] as const;

/** A kind of source that an event can be linked to. */
export type SourceKind = (typeof SOURCE_KINDS)[number];

/** What the library shows of an event without reading its manifest or clips. */
export const eventSummarySchema = z.object({
  /** The id of the first source event. */
  id: z.string(),
  kind: z.enum(EVENT_KINDS),
  /** Ordered source event ids; one element for an event that is not merged. */
  mergedFrom: z.array(z.string()).min(1),
  startLocalTime: localTimestampSchema,
  /** 0 if no clip is readable. */
  durationMs: z.number(),
  /** True while a linked clip is unprobed. */
  isDurationEstimated: z.boolean(),
  lastSegmentLocalTime: localTimestampSchema,
  lastSegmentDurationMs: z.number(),
  sizeBytes: z.number(),
  /** The part of `sizeBytes` that is stored on the device. */
  copiedBytes: z.number(),
  /** `device` if every clip is copied, else the kind of source that has to be connected. */
  storageKind: z.enum(['device', ...SOURCE_KINDS]),
  cameraCount: z.number(),
  city: z.string().nullable(),
  street: z.string().nullable(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  /** The raw `reason` of event.json. */
  reason: z.string().nullable(),
  triggerCamera: cameraSchema.nullable(),
  triggerLocalTime: localTimestampSchema.nullable(),
});

export type EventSummary = z.infer<typeof eventSummarySchema>;
