import type { EventTimeline } from '../recording/eventTimeline';
import type { Camera } from '../recording/camera';
import type { TimeRange } from '../time/timeRange';
import { arrangeOverlays } from './arrangeOverlays';
import { WHOLE_PICTURE_CROP } from './crop';
import { LAYOUT, type LayoutId, type Orientation } from './layout';
import {
  COMPACT_CLUSTER_TYPES,
  isAppWatermark,
  MAX_OVERLAY_TEXT_LENGTH,
  TELEMETRY_OVERLAY_TYPES,
  VEHICLE_DATA_FIELDS,
  type OverlayField,
  type OverlayItem,
  type OverlayType,
} from './overlayItem';
import type { Project } from './project';
import type { ProjectStyle } from './projectStyle';
import { setTrimRange } from './projectTimes';

export const MAX_DEFAULT_HANDLE_COUNT = 4;

export function getDefaultFields(type: OverlayType, orientation: Orientation): OverlayField[] {
  if (type === 'vehicleData') return [...VEHICLE_DATA_FIELDS];
  return type === 'timestamp' && orientation === 'landscape' ? ['date', 'location'] : [];
}

/** The item has no position until its style passes through `arrangeOverlays`. */
export function createOverlayItem(
  type: OverlayType,
  orientation: Orientation,
  overrides: Partial<OverlayItem> = {},
): OverlayItem {
  const fields = getDefaultFields(type, orientation);
  return { id: type, type, x: 0, y: 0, w: 1, h: 1, isAutoPositioned: true, opacity: 1, fields, ...overrides };
}

export function createHandleItems(texts: readonly string[], orientation: Orientation): OverlayItem[] {
  return texts.slice(0, MAX_DEFAULT_HANDLE_COUNT).map((text, index) =>
    createOverlayItem('handle', orientation, {
      id: `handle-${index}`,
      text: text.slice(0, MAX_OVERLAY_TEXT_LENGTH),
    }),
  );
}

/** Returns the app's watermark at its default size and position in `style`. */
export function createAppWatermark(style: ProjectStyle): OverlayItem {
  const otherItems = style.overlays.filter((item) => !isAppWatermark(item));
  const overlays = [...otherItems, createOverlayItem('watermark', style.orientation)];
  return arrangeOverlays({ ...style, overlays }).overlays.at(-1) as OverlayItem;
}

export function getDefaultOverlayTypes(layoutId: LayoutId, orientation: Orientation): OverlayType[] {
  const commonTypes = ['timestamp', 'annotation', 'watermark'] as const;
  if (layoutId === LAYOUT.interior) return ['infotainment', ...commonTypes];
  if (orientation === 'portrait') return [...COMPACT_CLUSTER_TYPES, ...commonTypes];
  return [...TELEMETRY_OVERLAY_TYPES, ...commonTypes];
}

export function createStyle(
  layoutId: LayoutId,
  orientation: Orientation,
  overlays: OverlayItem[],
): ProjectStyle {
  const areCameraLabelsShown = orientation === 'landscape';
  return arrangeOverlays({ layoutId, orientation, slotCameras: null, areCameraLabelsShown, overlays });
}

function createProjectFromStyle(style: ProjectStyle): Project {
  return {
    ...style,
    crops: {},
    trimStart: null,
    trimEnd: null,
    speedRanges: [],
    masks: [],
    isSpeedAndLocationHidden: false,
    areDirectorCutsApplied: true,
    isMirroringAllowed: true,
  };
}

/** A single video keeps its orientation and its whole picture. */
export function createDefaultProject(timeline: EventTimeline, handles: readonly string[] = []): Project {
  const [onlyCamera] = timeline.cameras.length === 1 ? timeline.cameras : [];
  const clip = onlyCamera && timeline.segments[0]?.clips[onlyCamera];
  const orientation = clip?.status === 'ok' && clip.height > clip.width ? 'portrait' : 'landscape';
  const layoutId = onlyCamera ? LAYOUT.single : LAYOUT.frontOverThree;
  const items = getDefaultOverlayTypes(layoutId, orientation).map((type) =>
    createOverlayItem(type, orientation),
  );
  const style = createStyle(layoutId, orientation, [...items, ...createHandleItems(handles, orientation)]);
  return { ...createProjectFromStyle(style), crops: onlyCamera ? { [onlyCamera]: WHOLE_PICTURE_CROP } : {} };
}

function createWholePictureProject(style: ProjectStyle, cameras: readonly Camera[]): Project {
  return {
    ...createProjectFromStyle(style),
    slotCameras: [...cameras],
    crops: Object.fromEntries(cameras.map((camera) => [camera, WHOLE_PICTURE_CROP])),
    areDirectorCutsApplied: false,
  };
}

/** One camera's whole picture with the timestamp and `label`, for a part of a recap. */
export function createSingleCameraProject(
  timeline: EventTimeline,
  { camera, range, label }: { camera: Camera; range: TimeRange; label: string },
): Project {
  const overlays = [createOverlayItem('timestamp', 'landscape'), ...createHandleItems([label], 'landscape')];
  const style = createStyle(LAYOUT.single, 'landscape', overlays);
  return setTrimRange(createWholePictureProject(style, [camera]), timeline, range);
}

/** The whole, unmirrored pictures of `cameras` in real time, with the timestamp and no other overlay. */
export function createEvidenceProject(
  timeline: EventTimeline,
  { cameras, range }: { cameras: readonly Camera[]; range: TimeRange },
): Project {
  const overlays = [createOverlayItem('timestamp', 'landscape', { fields: ['date'] })];
  const style = createStyle(cameras.length > 4 ? LAYOUT.sixGrid : LAYOUT.fourGrid, 'landscape', overlays);
  return setTrimRange(
    { ...createWholePictureProject(style, cameras), isMirroringAllowed: false },
    timeline,
    range,
  );
}
