import { LAYOUT } from '../../domain/edit/layout';
import type { OverlayType } from '../../domain/edit/overlayItem';
import { resolveTrimRange } from '../../domain/edit/projectTimes';
import { applyEntitlement } from '../../domain/export/applyEntitlement';
import type { ExportPart } from '../../domain/export/exportRequest';
import type { ResolvedPart } from '../../domain/export/splitOutput';
import { needsTelemetry } from '../../domain/overlay/widgets/createWidgetParts';
import { doRangesOverlap } from '../../domain/time/timeRange';
import { readEventData } from '../eventData';
import {
  getCurrentEventAtom,
  listLinkedClips,
  prepareEventClips,
  type OpenedEvent,
} from '../library/eventAccess';
import { requireOpenedEventAtom } from '../library/openedEvent';
import type { PreparationOptions } from '../library/probeStoredClips';

import type { StoreAccess } from '../storeAccess';
import { loadEventTrackAtom } from '../telemetry/eventTelemetry';
import { loadEventSnapshotsAtom } from '../vehicleData/eventVehicleData';

const SNAPSHOT_OVERLAY_TYPES: OverlayType[] = ['vehicleData', 'infotainment', 'versionBadge'];

/**
 * Probing a cloud or hub clip downloads it, so only the trimmed segments are probed. Their exact durations
 * can move the trim's ends into a neighbor, which then needs another pass.
 */
async function openTrimmedEvent(
  store: StoreAccess,
  { eventId, project }: ExportPart,
  options: PreparationOptions,
): Promise<OpenedEvent> {
  let event = await store.set(requireOpenedEventAtom, eventId);
  for (let passIndex = 0; passIndex < event.timeline.segments.length; passIndex += 1) {
    const trimRange = resolveTrimRange(project, event.timeline);
    const segments = event.timeline.segments.filter(({ startMs, durationMs }) =>
      doRangesOverlap(trimRange, { startMs, endMs: startMs + durationMs }),
    );
    const unprobedClips = listLinkedClips(segments).filter(({ isProbed }) => !isProbed);
    if (unprobedClips.length === 0) break;
    await prepareEventClips(store, event.summary.id, unprobedClips, options);
    event = store.get(getCurrentEventAtom(eventId)) ?? event;
  }
  return event;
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

  const event = await openTrimmedEvent({ get, set }, part, options);
  const snapshots = showsSnapshots ? await set(loadEventSnapshotsAtom, event) : [];
  const track = showsTelemetry ? await set(loadEventTrackAtom, event.timeline, options.signal) : [];
  return { project, eventData: readEventData(get, event, track, snapshots) };
}
