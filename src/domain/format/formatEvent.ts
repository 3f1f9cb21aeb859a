import type { EventKind, EventSummary } from '../recording/eventSummary';
import { toLocalMs } from '../time/localTimestamp';
import type { DisplayFormat } from './displayFormat';
import { formatDayAndTime } from './formatTime';

export const EVENT_KIND_LABELS: Record<EventKind, string> = {
  recent: 'Recent',
  saved: 'Saved',
  sentry: 'Sentry',
  imported: 'Imported',
};

const UNTITLED_EVENT_LABELS: Record<EventKind, string> = {
  recent: 'Recent footage',
  saved: 'Saved clip',
  sentry: 'Sentry event',
  imported: 'Imported video',
};

/** Returns "Grand Ave, Oakland", or the kind of event if it has no location. */
export function formatEventTitle({
  kind,
  city,
  street,
}: Pick<EventSummary, 'kind' | 'city' | 'street'>): string {
  return [street, city].filter(Boolean).join(', ') || UNTITLED_EVENT_LABELS[kind];
}

/** Returns "Oakland · Grand Ave", which keeps the city when a card truncates it. */
export function formatEventLocation({
  kind,
  city,
  street,
}: Pick<EventSummary, 'kind' | 'city' | 'street'>): string {
  return [city, street].filter(Boolean).join(' · ') || UNTITLED_EVENT_LABELS[kind];
}

/** Returns the start as "Today, 4:42 PM". */
export function formatEventDayAndTime(
  { startLocalTime }: Pick<EventSummary, 'startLocalTime'>,
  format: DisplayFormat,
  currentLocalMs: number,
): string {
  return formatDayAndTime(toLocalMs(startLocalTime), format, currentLocalMs);
}
