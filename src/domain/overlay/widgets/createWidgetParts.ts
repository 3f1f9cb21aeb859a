import type { TimelineAnnotation } from '../../edit/annotation';
import type { EventData } from '../../edit/eventData';
import {
  isTelemetryOverlayType,
  showsOnlySpeedOrLocation,
  VEHICLE_DATA_FIELDS,
  type OverlayItem,
  type OverlayType,
} from '../../edit/overlayItem';
import { formatClockTime, formatDate } from '../../format/formatTime';
import type { Rect } from '../../math/geometry';
import { getLocalMsAt } from '../../recording/eventTimeline';
import { isTimeInRange } from '../../time/timeRange';
import { findSnapshotAt } from '../../vehicleData/eventSnapshots';
import type { DrawCommand } from '../drawCommand';
import { createStaticDrawing, type Drawing, type WidgetPart } from '../layer';
import { memoizeLast } from '../memoizeLast';
import { getClusterVariant } from '../widgetSizes';
import {
  ANNOTATION_ROW_HEIGHT,
  drawAnnotationLabels,
  drawAppWatermark,
  drawPill,
  drawTimestampPanel,
  drawVersionBadge,
  formatAssistVersion,
  MAX_ANNOTATION_ROW_COUNT,
} from './drawLabels';
import { drawVehicleData } from './drawVehicleData';
import { createInfotainmentParts } from './infotainmentWidget';
import { createMinimapParts } from './minimapWidget';
import { getTrackRoute } from './routeMap';
import { createTelemetryDrawing } from './telemetryWidgets';

export function needsTelemetry(type: OverlayType): boolean {
  return isTelemetryOverlayType(type) || type === 'minimap' || type === 'infotainment';
}

export function isOverlayDrawn(
  type: OverlayType,
  eventData: EventData,
  isSpeedAndLocationHidden: boolean,
): boolean {
  if (isSpeedAndLocationHidden && showsOnlySpeedOrLocation(type)) return false;
  if (type === 'minimap') return getTrackRoute(eventData.track).length > 0;
  if (type === 'annotation') return eventData.annotations.length > 0;
  if (type === 'versionBadge') {
    const { settings, snapshots } = eventData;
    return settings.assistVersion.trim() !== '' || snapshots.some((snapshot) => snapshot.assistVersion);
  }
  return !needsTelemetry(type) || eventData.track.length > 0;
}

/** `rect` is the widget's area in design points, at the origin. */
export function createWidgetParts(
  item: OverlayItem,
  rect: Rect,
  eventData: EventData,
  isSpeedAndLocationHidden: boolean,
): WidgetPart[] {
  const { timeline, track, snapshots, format, settings } = eventData;
  const createPart = (getCommands: Drawing, partRect = rect): WidgetPart[] => [
    { name: 'content', rect: partRect, getCommands },
  ];

  switch (item.type) {
    case 'minimap':
      return createMinimapParts(rect, eventData);
    case 'infotainment':
      return createInfotainmentParts(rect, eventData, isSpeedAndLocationHidden);
    case 'timestamp':
      return createPart(createTimestampDrawing(item, rect, eventData, isSpeedAndLocationHidden));
    case 'annotation': {
      const stackRect = { ...rect, height: ANNOTATION_ROW_HEIGHT * MAX_ANNOTATION_ROW_COUNT };
      return createPart(createAnnotationDrawing(rect.width, eventData.annotations), stackRect);
    }
    case 'handle':
    case 'watermark': {
      const commands =
        item.text === undefined ? drawAppWatermark(rect.width) : drawPill(rect.width, item.text);
      return createPart(createStaticDrawing(commands));
    }
    case 'versionBadge': {
      const draw = memoizeLast(drawVersionBadge);
      return createPart((eventTimeMs) => {
        const snapshot = findSnapshotAt(snapshots, timeline, eventTimeMs);
        return draw(rect.width, formatAssistVersion(snapshot?.assistVersion, settings.assistVersion));
      });
    }
    case 'vehicleData': {
      const draw = memoizeLast(drawVehicleData);
      const fields = VEHICLE_DATA_FIELDS.filter((field) => item.fields.includes(field));
      return createPart((eventTimeMs) =>
        draw(rect, fields, findSnapshotAt(snapshots, timeline, eventTimeMs), format),
      );
    }
    default: {
      const box = { width: rect.width, variant: getClusterVariant(item) };
      return createPart(createTelemetryDrawing(item.type, box, track, format));
    }
  }
}

function createTimestampDrawing(
  { fields }: OverlayItem,
  rect: Rect,
  { timeline, format, location }: EventData,
  isLocationHidden: boolean,
): Drawing {
  const city = fields.includes('location') && !isLocationHidden ? location.city : null;
  const draw = memoizeLast((localSeconds: number): DrawCommand[] => {
    const timeText = formatClockTime(localSeconds * 1000, format, { hasSeconds: true });
    if (!fields.includes('date')) return drawPill(rect.width, timeText);
    const dateText = formatDate(localSeconds * 1000);
    return drawTimestampPanel(rect, timeText, city ? `${dateText} · ${city}` : dateText);
  });
  return (eventTimeMs) => draw(Math.floor(getLocalMsAt(timeline, eventTimeMs) / 1000));
}

export function createAnnotationDrawing(width: number, annotations: readonly TimelineAnnotation[]): Drawing {
  const draw = memoizeLast((...activeAnnotations: TimelineAnnotation[]) =>
    drawAnnotationLabels(width, activeAnnotations),
  );
  return (eventTimeMs) => draw(...annotations.filter((annotation) => isTimeInRange(eventTimeMs, annotation)));
}
