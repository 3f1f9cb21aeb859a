import { LAYOUT } from '../../domain/edit/layout';
import type { OverlayType } from '../../domain/edit/overlayItem';
import { applyEntitlement } from '../../domain/export/applyEntitlement';
import type { ExportPart } from '../../domain/export/exportRequest';
import { listClipsToProbe } from '../../domain/export/listClipsToProbe';
import { selectSourceEvents } from '../../domain/export/selectSourceEvents';
import type { ResolvedPart } from '../../domain/export/splitOutput';
import { getLocationKey } from '../../domain/files/fileLocation';
import { needsTelemetry } from '../../domain/overlay/widgets/createWidgetParts';
import { readEventData } from '../edit/eventData';
import {
  getCurrentEventAtom,
  listLinkedClips,
  prepareEventClips,
  type OpenedEvent,
} from '../library/eventAccess';
import { getEventSummaryAtom } from '../library/eventSummaries';
import { requireOpenedEventAtom } from '../library/openedEvent';
import { type PreparationOptions } from '../library/probeStoredClips';
import type { StoreAccess } from '../storeAccess';
import { loadEventTrackAtom } from '../telemetry/eventTelemetry';
import { loadEventSnapshotsAtom } from '../vehicleData/eventVehicleData';

const SNAPSHOT_OVERLAY_TYPES: OverlayType[] = ['vehicleData', 'infotainment', 'versionBadge'];

/** Opens the events that now hold the part's source events. */
async function openEvents({ get, set }: StoreAccess, part: ExportPart): Promise<OpenedEvent[]> {
  const ids = (part.sourceEventIds ?? [part.eventId]).map((id) => get(getEventSummaryAtom(id))?.id ?? id);
  const events: OpenedEvent[] = [];
  for (const eventId of new Set(ids)) events.push(await set(requireOpenedEventAtom, eventId));
  return events;
}

/** The first event gives the summary. */
function joinEvents(events: readonly OpenedEvent[], { sourceEventIds }: ExportPart): OpenedEvent {
  const { summary, timeline } = events[0] as OpenedEvent;
  const timelines = events.map((event) => event.timeline);
  return { summary, timeline: sourceEventIds ? selectSourceEvents(timelines, sourceEventIds) : timeline };
}

/**
 * Probes the cloud and hub clips that the part needs. Their exact durations can move the trim's ends into a
 * neighbor or call for the other cameras, which takes another pass.
 */
async function openProbedEvent(
  store: StoreAccess,
  part: ExportPart,
  showsTelemetry: boolean,
  options: PreparationOptions,
): Promise<OpenedEvent> {
  let events = await openEvents(store, part);
  const requestedKeys = new Set<string>();
  for (;;) {
    const joinedEvent = joinEvents(events, part);
    const eventData = readEventData(store.get, joinedEvent, [], []);
    const keys = listClipsToProbe({ project: part.project, eventData }, showsTelemetry)
      .map(({ location }) => getLocationKey(location))
      .filter((key) => !requestedKeys.has(key));
    if (keys.length === 0) return joinedEvent;
    for (const key of keys) requestedKeys.add(key);
    for (const { summary, timeline } of events) {
      const clips = listLinkedClips(timeline.segments).filter(({ location }) =>
        keys.includes(getLocationKey(location)),
      );
      await prepareEventClips(store, summary.id, clips, options);
    }
    events = events.map((event) => store.get(getCurrentEventAtom(event.summary.id)) ?? event);
  }
}

/** Loads telemetry and vehicle data only if the part shows them, which the many parts of a recap do not. */
export async function resolvePart(
  { get, set }: StoreAccess,
  part: ExportPart,
  isPro: boolean,
  options: PreparationOptions,
): Promise<ResolvedPart> {
  const project = applyEntitlement(part.project, isPro);
  const types = project.overlays.map(({ type }) => type);
  const showsTelemetry = project.layoutId === LAYOUT.interior || types.some(needsTelemetry);
  const showsSnapshots = types.some((type) => SNAPSHOT_OVERLAY_TYPES.includes(type));

  const event = await openProbedEvent({ get, set }, part, showsTelemetry, options);
  const snapshots = showsSnapshots ? await set(loadEventSnapshotsAtom, event) : [];
  const track = showsTelemetry ? await set(loadEventTrackAtom, event.timeline, options.signal) : [];
  return { project, eventData: readEventData(get, event, track, snapshots) };
}
