import type { Getter } from 'jotai';
import type { EventData } from '../../domain/edit/eventData';
import type { OpenedEvent } from '../library/openedEvent';
import { displayFormatAtom, settingsAtom } from '../preferences/settings';
import { getAnnotationsAtom } from './annotations';
import { getDirectorCutsAtom } from './directorCuts';

/** Adds the stored cuts, annotations and settings to what the caller has loaded. */
export function readEventData(
  get: Getter,
  { summary: { city, street, lat, lon }, timeline }: OpenedEvent,
  track: EventData['track'],
  snapshots: EventData['snapshots'],
): EventData {
  const { areRearCamerasMirrored, assistVersion } = get(settingsAtom);
  return {
    timeline,
    track,
    snapshots,
    cuts: get(getDirectorCutsAtom(timeline)),
    annotations: get(getAnnotationsAtom(timeline)),
    location: { city, street, lat, lon },
    format: get(displayFormatAtom),
    settings: { areRearCamerasMirrored, assistVersion },
  };
}
