import type { Rect } from '../math/geometry';
import { expandRect, intersectRects, scaleRect } from '../math/rect';
import { cameraColors, colors } from '../overlay/colors';
import type { DrawCommand } from '../overlay/drawCommand';
import { createLayers, createStaticDrawing, type AnimatedLayer } from '../overlay/layer';
import {
  createRectPath,
  createRoundedRectPath,
  drawText,
  fillPath,
  FONT,
  strokePath,
} from '../overlay/shapes';
import { drawDotPill } from '../overlay/widgets/drawLabels';
import { getPillWidth, PILL } from '../overlay/widgetSizes';
import { CAMERA_LABELS } from '../recording/camera';
import type { TimelineSegment } from '../recording/eventTimeline';
import type { FrameSource } from './frameSources';
import { LAYOUT, REFERENCE_FRAME_SIZES } from './layout';
import { getOverlayRect } from './overlayItem';
import type { Project } from './project';
import { hasInsetSlots } from './slotRects';

// Pixels of the reference frame.
const INSET_BORDER = { width: 6, innerRadius: 12 };
const MIRROR_BORDER = { width: 10, innerRadius: 22 };
const LABEL_MARGIN = 16;
const LABEL_SCALE = 1.3;
const NO_VIDEO_FONT_SIZE = 30;

const NO_COMMANDS: DrawCommand[] = [];

function getFrameScale(project: Project, frameRect: Rect): number {
  return frameRect.width / REFERENCE_FRAME_SIZES[project.orientation].width;
}

/** Covers each slot whose camera has no clip in `segment`, or whose clip ends before the segment does. */
export function createNoVideoLayers(
  project: Project,
  frameRect: Rect,
  sources: readonly FrameSource[],
  segment: TimelineSegment,
): AnimatedLayer[] {
  const fontSize = NO_VIDEO_FONT_SIZE * getFrameScale(project, frameRect);
  return sources.flatMap(({ camera, clip, slotRect }, slotIndex) => {
    const clipEndMs = clip ? clip.startMs + clip.durationMs : -Infinity;
    if (clipEndMs > segment.startMs + segment.durationMs - 1) return [];
    const insetRects = sources
      .slice(slotIndex + 1)
      .flatMap((source) => intersectRects(source.slotRect, slotRect) ?? []);
    const textY = slotRect.y + slotRect.height / 2 + fontSize / 3;
    const commands = [
      fillPath([slotRect, ...insetRects].flatMap(createRectPath), colors.videoBackground),
      drawText('No video', slotRect.x + slotRect.width / 2, textY, fontSize, {
        color: colors.textSecondary,
        fontIndex: FONT.medium,
      }),
    ];
    const getCommands = (eventTimeMs: number): DrawCommand[] =>
      eventTimeMs >= clipEndMs ? commands : NO_COMMANDS;
    const part = { name: camera, rect: slotRect, getCommands };
    return createLayers('noVideo', [part], { x: 0, y: 0, scale: 1, frameRect });
  });
}

/** Sources are rectangles, so a border that covers their corners rounds them. */
export function createInsetBorderLayers(
  project: Project,
  frameRect: Rect,
  sources: readonly FrameSource[],
): AnimatedLayer[] {
  if (!hasInsetSlots(project.layoutId)) return [];
  const scale = getFrameScale(project, frameRect);
  const { width, innerRadius } = project.layoutId === LAYOUT.interior ? MIRROR_BORDER : INSET_BORDER;
  const parts = sources.slice(1).map(({ slotRect }, index) => {
    const outerPath = createRoundedRectPath(
      expandRect(slotRect, width * scale),
      (innerRadius + width) * scale,
    );
    const innerPath = createRoundedRectPath(slotRect, innerRadius * scale);
    const commands = [
      fillPath([...outerPath, ...innerPath], colors.background),
      strokePath(outerPath, '#FFFFFF38', 1.5 * scale),
    ];
    const rect = expandRect(slotRect, (width + 2) * scale);
    return { name: String(index + 1), rect, getCommands: createStaticDrawing(commands) };
  });
  return createLayers('inset', parts, { x: 0, y: 0, scale: 1, frameRect });
}

/** A primary slot that dominates the frame has no label, which leaves its corners to the overlays. */
export function createCameraLabelLayers(
  project: Project,
  frameRect: Rect,
  sources: readonly FrameSource[],
): AnimatedLayer[] {
  if (!project.areCameraLabelsShown || project.layoutId === LAYOUT.interior || sources.length < 2) return [];
  const frameScale = getFrameScale(project, frameRect);
  const scale = LABEL_SCALE * frameScale;
  const margin = LABEL_MARGIN * frameScale;
  const vehicleDataItem = project.overlays.find(({ type }) => type === 'vehicleData');
  const vehicleDataRect = vehicleDataItem && scaleRect(getOverlayRect(vehicleDataItem), frameRect);
  const hasDominantSlot = hasInsetSlots(project.layoutId) || project.layoutId === LAYOUT.frontOverThree;

  return sources.slice(hasDominantSlot ? 1 : 0).flatMap(({ camera, slotRect }) => {
    const text = CAMERA_LABELS[camera];
    const rect = { x: 0, y: 0, width: getPillWidth(text, true), height: PILL.height };
    const height = PILL.height * scale;
    const x = slotRect.x + margin;
    let y = slotRect.y + slotRect.height - margin - height;
    if (vehicleDataRect && intersectRects(vehicleDataRect, { x, y, width: rect.width * scale, height })) {
      y = vehicleDataRect.y - margin - height;
    }
    const getCommands = createStaticDrawing(drawDotPill(rect.width, text, cameraColors[camera]));
    return createLayers('label', [{ name: camera, rect, getCommands }], { x, y, scale, frameRect });
  });
}
