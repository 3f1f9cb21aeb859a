import type { Rect } from '../math/geometry';
import { getBoundingRect, scaleRect } from '../math/rect';
import { createLayers, createStaticDrawing, type AnimatedLayer } from '../overlay/layer';
import { drawPanel } from '../overlay/widgets/drawLabels';
import { createWidgetParts, isOverlayDrawn } from '../overlay/widgets/createWidgetParts';
import { CLUSTER_PADDING, getClusterVariant, getWidgetSize } from '../overlay/widgetSizes';
import type { EventData } from './eventData';
import { groupOverlays, type OverlayGroup } from './overlayGroups';
import { getOverlayRect, isAppWatermark, isTelemetryOverlayType, type OverlayItem } from './overlayItem';

/** The app's watermark is drawn last, so that no other item can cover it. */
export function createOverlayLayers(
  eventData: EventData,
  frameRect: Rect,
  overlays: readonly OverlayItem[],
  isSpeedAndLocationHidden: boolean,
): AnimatedLayer[] {
  const isDrawn = (item: OverlayItem): boolean =>
    isOverlayDrawn(item.type, eventData, isSpeedAndLocationHidden);

  function createItemLayers(item: OverlayItem): AnimatedLayer[] {
    const { x, y, width, height } = scaleRect(getOverlayRect(item), frameRect);
    const widgetHeight = getWidgetSize(item).height;
    const scale = height / widgetHeight;
    const widgetRect = { x: 0, y: 0, width: width / scale, height: widgetHeight };
    const parts = createWidgetParts(item, widgetRect, eventData, isSpeedAndLocationHidden);
    const options = { overlayId: item.id, opacity: item.opacity };
    return createLayers(`overlay-${item.id}`, parts, { x, y, scale, frameRect }, options);
  }

  function createClusterBackground(group: OverlayGroup): AnimatedLayer[] {
    const [firstItem] = group;
    const { x, y, width, height } = scaleRect(getBoundingRect(group.map(getOverlayRect)), frameRect);
    const widgetHeight = getWidgetSize(firstItem).height;
    const scale = height / widgetHeight;
    const rect = {
      x: -CLUSTER_PADDING,
      y: 0,
      width: width / scale + 2 * CLUSTER_PADDING,
      height: widgetHeight,
    };
    const panel = drawPanel(rect, getClusterVariant(firstItem) === 'full' ? 18 : Infinity);
    const part = { name: 'background', rect, getCommands: createStaticDrawing([panel]) };
    const options = { overlayId: firstItem.id, opacity: Math.max(...group.map((item) => item.opacity)) };
    return createLayers(`overlay-${firstItem.id}`, [part], { x, y, scale, frameRect }, options);
  }

  const drawnItems = overlays.filter(isDrawn);
  const orderedItems = [
    ...drawnItems.filter((item) => !isAppWatermark(item)),
    ...drawnItems.filter(isAppWatermark),
  ];
  return groupOverlays(orderedItems).flatMap((group) => [
    ...(isTelemetryOverlayType(group[0].type) ? createClusterBackground(group) : []),
    ...group.flatMap(createItemLayers),
  ]);
}
