import type { TimelineAnnotation } from '../../edit/annotation';
import type { Rect } from '../../math/geometry';
import { colors } from '../colors';
import type { Color, DrawCommand } from '../drawCommand';
import { fitFontSize } from '../measureText';
import {
  createCirclePath,
  createMatrix,
  createRoundedRectPath,
  drawText,
  fillPath,
  fillRoundedPath,
  FONT,
  getCenteredBaseline,
  transformCommands,
} from '../shapes';
import { drawLogo, HEADING_ARROW } from '../symbols';
import { APP_WATERMARK_TEXT, getPillWidth, PILL } from '../widgetSizes';

export const ANNOTATION_ROW_HEIGHT = PILL.height + 4;
export const MAX_ANNOTATION_ROW_COUNT = 3;

const PILL_CENTER_Y = PILL.height / 2;
const ICON_CENTER_X = PILL.padding + 5;

type PillOptions = { icon?: DrawCommand[]; color?: Color; backgroundColor?: Color };

/** A pill of `width` that starts at the origin. Text that is too long is drawn smaller. */
export function drawPill(width: number, text: string, options: PillOptions = {}): DrawCommand[] {
  const { icon = [], color = colors.textPrimary, backgroundColor = colors.badgeBackground } = options;
  const textStartX = icon.length > 0 ? PILL.padding + PILL.iconWidth - 3 : PILL.padding;
  const textWidth = Math.max(width - textStartX - PILL.padding, 1);
  const fontSize = fitFontSize(text, PILL.fontSize, textWidth + 4);
  return [
    fillPath(createRoundedRectPath({ width, height: PILL.height }), backgroundColor),
    ...icon,
    drawText(text, textStartX + textWidth / 2, getCenteredBaseline(PILL_CENTER_Y, fontSize), fontSize, {
      color,
    }),
  ];
}

export function drawDotPill(width: number, text: string, dotColor: Color): DrawCommand[] {
  return drawPill(width, text, {
    icon: [fillPath(createCirclePath(4, ICON_CENTER_X, PILL_CENTER_Y), dotColor)],
  });
}

export function drawAssistPill(width: number, text: string, backgroundColor?: Color): DrawCommand[] {
  const icon = fillRoundedPath(
    HEADING_ARROW,
    colors.assist,
    2,
    createMatrix(ICON_CENTER_X, PILL_CENTER_Y, 0.55),
  );
  return drawPill(width, text, { icon: [icon], color: colors.assistText, backgroundColor });
}

export function drawAppWatermark(width: number): DrawCommand[] {
  return drawPill(width, APP_WATERMARK_TEXT, { icon: drawLogo(ICON_CENTER_X, PILL_CENTER_Y, 0.75) });
}

/** Recordings hold no version. Returns null if neither the snapshot nor the settings have one. */
export function formatAssistVersion(
  snapshotVersion: string | null | undefined,
  enteredVersion: string,
): string | null {
  const version = snapshotVersion?.trim() || enteredVersion.trim();
  return version ? version.replace(/^\d/, 'v$&') : null;
}

export function drawVersionBadge(width: number, versionText: string | null): DrawCommand[] {
  return versionText === null ? [] : drawAssistPill(width, versionText);
}

/** One centered label per annotation, from the top down. */
export function drawAnnotationLabels(
  width: number,
  annotations: readonly Pick<TimelineAnnotation, 'name' | 'color'>[],
): DrawCommand[] {
  return annotations.slice(-MAX_ANNOTATION_ROW_COUNT).flatMap(({ name, color }, rowIndex) => {
    const pillWidth = Math.min(getPillWidth(name, true), width);
    const commands = drawDotPill(pillWidth, name, color);
    return transformCommands(commands, 1, (width - pillWidth) / 2, rowIndex * ANNOTATION_ROW_HEIGHT);
  });
}

export function drawPanel(rect: Rect, cornerRadius = 18): DrawCommand {
  return fillPath(createRoundedRectPath(rect, cornerRadius), colors.overlayBackground);
}

/** `rect` is 66 high. */
export function drawTimestampPanel(rect: Rect, timeText: string, detailText: string): DrawCommand[] {
  const padding = 16;
  const textWidth = rect.width - 2 * padding;
  return [
    drawPanel(rect),
    drawText(timeText, padding, 32, fitFontSize(timeText, 22, textWidth), { anchor: 'start' }),
    drawText(detailText, padding, 51, fitFontSize(detailText, 13, textWidth + 8), {
      anchor: 'start',
      color: colors.toolLabel,
      fontIndex: FONT.regular,
    }),
  ];
}
