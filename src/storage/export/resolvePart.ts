import { LAYOUT } from '../../domain/edit/layout';
import type { OverlayType } from '../../domain/edit/overlayItem';
import { applyEntitlement } from '../../domain/export/applyEntitlement';
import type { ExportPart } from '../../domain/export/exportRequest';
import type { ResolvedPart } from '../../domain/export/splitOutput';
import { needsTelemetry } from '../../domain/overlay/widgets/createWidgetParts';
import { readEventData } from '../eventData';
import type { PreparationOptions } from '../library/probeStoredClips';
import { prepareEventAtom } from '../library/segmentPreparation';
import type { StoreAccess } from '../storeAccess';
import { loadEventTrackAtom } from '../telemetry/eventTelemetry';
import { loadEventSnapshotsAtom } from '../vehicleData/eventVehicleData';

const SNAPSHOT_OVERLAY_TYPES: OverlayType[] = ['vehicleData', 'infotainment', 'versionBadge'];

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

  const event = await set(prepareEventAtom, part.eventId, options);
  const snapshots = showsSnapshots ? await set(loadEventSnapshotsAtom, event) : [];
  const track = showsTelemetry ? await set(loadEventTrackAtom, event.timeline, options.signal) : [];
  return { project, eventData: readEventData(get, event, track, snapshots) };
}
