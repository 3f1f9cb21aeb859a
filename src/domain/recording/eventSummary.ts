import { z } from 'zod';
import { localTimestampSchema } from '../time/localTimestamp';
import { cameraSchema } from './camera';

export const EVENT_KINDS = ['recent', 'saved', 'sentry', 'imported'] as const;

export type EventKind = (typeof EVENT_KINDS)[number];

/** What the library shows of an event without reading its manifest or clips. */
export const eventSummarySchema = z.object({
  id: z.string(),
  kind: z.enum(EVENT_KINDS),
  /** Ordered source event ids; one element for an event that is not merged. */
  mergedFrom: z.array(z.string()).min(1),
  startLocalTime: localTimestampSchema,
  durationMs: z.number(),
  sizeBytes: z.number(),
  /** `device` if every clip is copied, else the kind of source that has to be connected. */
  storageKind: z.enum(['device', 'drive', 'cloud', 'hub']),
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
