import { sumBy } from '../../domain/collections/sumBy';
import { formatByteSize, formatCount } from '../../domain/format/formatMeasurement';
import type { EventSummary } from '../../domain/recording/eventSummary';

/** Says what deleting `events` removes and what it leaves. */
export function describeDeletion(events: readonly EventSummary[]): string {
  const copiedBytes = sumBy(events, (event) => event.copiedBytes);
  const linkedCount = events.filter((event) => event.storageKind !== 'device').length;
  return [
    copiedBytes > 0 &&
      `This removes ${formatByteSize(copiedBytes)} of footage from this phone and can't be undone.`,
    linkedCount > 0 && `${formatCount(linkedCount, 'event')} that you haven't copied will leave the library.`,
    'Nothing is deleted from your drive, hub, cloud or Photos.',
    'Your annotations and edits come back if you import the footage again.',
  ]
    .filter(Boolean)
    .join(' ');
}
