import type { Camera } from '../recording/camera';
import type { EventSummary } from '../recording/eventSummary';
import { describeReason, type Reason } from '../recording/reason';
import { toLocalMs } from '../time/localTimestamp';
import { normalizeSearchText } from './searchText';

export const CAR_SIDE_LABELS = { front: 'Front', left: 'Left', right: 'Right', back: 'Back' } as const;

export type CarSide = keyof typeof CAR_SIDE_LABELS;

export const CAR_SIDES = Object.keys(CAR_SIDE_LABELS) as CarSide[];

export const CAMERA_SIDES: Record<Camera, CarSide> = {
  front: 'front',
  back: 'back',
  leftPillar: 'left',
  leftRepeater: 'left',
  rightPillar: 'right',
  rightRepeater: 'right',
};

/** An event with the values that searching, filtering and sorting compare. */
export type LibraryEntry = {
  summary: EventSummary;
  startLocalMs: number;
  reason: Reason | null;
  side: CarSide | null;
  searchText: string;
};

/** Returns a function that computes the entry of each summary object once. */
export function createEntryIndexer(): (summary: EventSummary) => LibraryEntry {
  const entriesBySummary = new WeakMap<EventSummary, LibraryEntry>();
  const getSearchText = memoize(normalizeSearchText);
  const getReason = memoize(describeReason);

  return (summary) => {
    let entry = entriesBySummary.get(summary);
    if (!entry) {
      entry = {
        summary,
        startLocalMs: toLocalMs(summary.startLocalTime),
        reason: getReason(summary.reason),
        side: summary.triggerCamera && CAMERA_SIDES[summary.triggerCamera],
        searchText: getSearchText(`${summary.city ?? ''} ${summary.street ?? ''}`),
      };
      entriesBySummary.set(summary, entry);
    }
    return entry;
  };
}

function memoize<Key, Value>(computeValue: (key: Key) => Value): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return (key) => {
    if (!valuesByKey.has(key)) valuesByKey.set(key, computeValue(key));
    return valuesByKey.get(key) as Value;
  };
}
