import type { EventData } from '../../edit/eventData';
import type { Rect } from '../../math/geometry';
import { expandRect } from '../../math/rect';
import { colors } from '../colors';
import { createStaticDrawing, type WidgetPart } from '../layer';
import { fitFontSize } from '../measureText';
import { createMatrix, drawText, fillRoundedPath, FONT } from '../shapes';
import { HEADING_ARROW } from '../symbols';
import { drawPanel } from './drawLabels';
import { createRouteMap } from './routeMap';

/** The route on a plain background: the terms of map imagery forbid storing it in a video. */
export function createMinimapParts(rect: Rect, { track, location }: EventData): WidgetPart[] {
  const routeMap = createRouteMap(track, expandRect(rect, -30));
  if (!routeMap) return [];
  const name = location.street ?? location.city;
  const nameCommands = name
    ? [
        drawText(name, rect.width - 13, rect.height - 11, fitFontSize(name, 11, rect.width - 26), {
          anchor: 'end',
          fontIndex: FONT.medium,
        }),
      ]
    : [];
  const staticCommands = [
    drawPanel(rect),
    ...routeMap.staticCommands,
    fillRoundedPath(HEADING_ARROW, colors.textPrimary, 2, createMatrix(17, 16, 0.45)),
    drawText('N', 25, 20, 11, { anchor: 'start', fontIndex: FONT.medium }),
    ...nameCommands,
  ];
  return [
    { name: 'background', rect, getCommands: createStaticDrawing(staticCommands) },
    { name: 'content', rect, getCommands: routeMap.getProgressCommands },
  ];
}
