import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { setMaskKeyframe } from '../../../domain/edit/editMasks';
import { transformOverlays } from '../../../domain/edit/editStyle';
import { REFERENCE_FRAME_SIZES } from '../../../domain/edit/layout';
import { SAFE_AREAS } from '../../../domain/edit/overlayAnchors';
import { groupOverlays } from '../../../domain/edit/overlayGroups';
import { getOverlayRect, isAppWatermark, type OverlayItem } from '../../../domain/edit/overlayItem';
import {
  convertFrameToPictureRect,
  convertPictureToFrameRect,
  getMaskRectAt,
  isMaskActive,
} from '../../../domain/edit/privacyMasks';
import { resolveMasks } from '../../../domain/edit/projectTimes';
import { createSnapLines } from '../../../domain/edit/snapLines';
import type { Rect, Size } from '../../../domain/math/geometry';
import {
  getBoundingRect,
  intersectRects,
  normalizeRect,
  scaleRect,
  UNIT_RECT,
} from '../../../domain/math/rect';
import { CLUSTER_PADDING, getWidgetSize } from '../../../domain/overlay/widgetSizes';
import { CAMERA_LABELS } from '../../../domain/recording/camera';
import { getOverlayName } from '../overlayCatalog';
import type { Editor } from '../useEditor';
import type { CanvasTarget } from './canvasDrag';

const NO_SNAP_LINES = { xs: [], ys: [] };

export type CanvasTargets = {
  /** From bottom to top. */
  targets: CanvasTarget[];
  selectedTarget: CanvasTarget | null;
  /** The members of the selected cluster, which a second tap selects one by one. */
  memberTargets: CanvasTarget[];
  /** Stores `rect`, in canvas points, as the target's new position and size. */
  commitRect: (target: CanvasTarget, rect: Rect) => void;
};

/** The Privacy tool edits masks; the other tools edit overlays and slots. */
export function useCanvasTargets(editor: Editor, canvasSize: Size, areGuidesShown: boolean): CanvasTargets {
  const { project, timeline, playback, scene, tool, selection, visibleOverlays, selectedOverlays } = editor;
  const frameSize = REFERENCE_FRAME_SIZES[editor.previewProject.orientation];
  const canvasRect = scaleRect(UNIT_RECT, canvasSize);
  const convertToCanvas = (frameRect: Rect): Rect =>
    scaleRect(normalizeRect(frameRect, frameSize), canvasSize);
  // Masks move with the time, so they are targets only while it stands still.
  const maskTimeMs = useAtomValue(
    useMemo(
      () =>
        atom((get) =>
          tool === 'privacy' && !get(playback.stateAtom).isPlaying ? get(playback.eventTimeAtom) : null,
        ),
      [tool, playback],
    ),
  );

  function commitRect(target: CanvasTarget, rect: Rect): void {
    const newRect = normalizeRect(rect, canvasSize);
    const { selection: edited } = target;
    if (edited.type === 'overlays') {
      editor.commitEdit((current) =>
        transformOverlays(current, edited.ids, normalizeRect(target.rect, canvasSize), newRect),
      );
    } else if (edited.type === 'mask') {
      const camera = project.masks.find(({ id }) => id === edited.id)?.camera;
      const source = scene.sources.find((candidate) => candidate.camera === camera);
      const pictureRect = source && convertFrameToPictureRect(scaleRect(newRect, frameSize), source);
      editor.commitEdit((current) =>
        pictureRect
          ? setMaskKeyframe(current, timeline, edited.id, playback.getEventTimeMs(), pictureRect)
          : current,
      );
    }
  }

  function createMaskTargets(eventTimeMs: number): CanvasTarget[] {
    return resolveMasks(project, timeline).flatMap((mask, index) => {
      const source = scene.sources.find(({ camera }) => camera === mask.camera);
      if (!source || !isMaskActive(mask, eventTimeMs)) return [];
      const frameRect = convertPictureToFrameRect(getMaskRectAt(mask.keyframes, eventTimeMs), source);
      if (!intersectRects(frameRect, source.destinationRect)) return [];
      return {
        selection: { type: 'mask', id: mask.id },
        rect: convertToCanvas(frameRect),
        // A mask that the crop cuts off keeps its size.
        limits: convertToCanvas(getBoundingRect([frameRect, source.destinationRect])),
        label: `Mask ${index + 1} on ${CAMERA_LABELS[mask.camera]}`,
        isResizable: true,
        snapLines: NO_SNAP_LINES,
      };
    });
  }

  function getItemsRect(items: readonly OverlayItem[]): Rect {
    return scaleRect(getBoundingRect(items.map(getOverlayRect)), canvasSize);
  }

  function createOverlayTarget(items: readonly OverlayItem[]): CanvasTarget {
    const [firstItem] = items;
    const isCluster = firstItem !== undefined && items.length > 1;
    const otherRects = groupOverlays(visibleOverlays.filter((item) => !items.includes(item))).map(
      getItemsRect,
    );
    const guideRects = areGuidesShown ? [scaleRect(SAFE_AREAS[project.orientation], canvasSize)] : [];
    return {
      selection: { type: 'overlays', ids: items.map(({ id }) => id) },
      rect: getItemsRect(items),
      limits: canvasRect,
      label: getOverlayName(items),
      isResizable: !items.some(isAppWatermark),
      paddingRatio: isCluster ? CLUSTER_PADDING / getWidgetSize(firstItem).height : 0,
      snapLines: createSnapLines(project.orientation, canvasSize, [...guideRects, ...otherRects]),
    };
  }

  if (tool === 'privacy') {
    const targets = maskTimeMs === null ? [] : createMaskTargets(maskTimeMs);
    const selectedId = selection?.type === 'mask' ? selection.id : null;
    const selectedTarget = targets.find(
      (target) => target.selection.type === 'mask' && target.selection.id === selectedId,
    );
    return { targets, selectedTarget: selectedTarget ?? null, memberTargets: [], commitRect };
  }

  const slotTargets = scene.sources.map(({ camera, slotRect }): CanvasTarget => ({
    selection: { type: 'slot', camera },
    rect: convertToCanvas(slotRect),
    limits: canvasRect,
    label: `${CAMERA_LABELS[camera]} camera`,
    isResizable: false,
    snapLines: NO_SNAP_LINES,
  }));
  const selectedSlotIndex = scene.sources.findIndex(
    ({ camera }) => selection?.type === 'slot' && selection.camera === camera,
  );
  return {
    targets: [...slotTargets, ...groupOverlays(visibleOverlays).map(createOverlayTarget)],
    selectedTarget:
      selectedOverlays.length > 0
        ? createOverlayTarget(selectedOverlays)
        : (slotTargets[selectedSlotIndex] ?? null),
    memberTargets:
      selectedOverlays.length > 1 ? selectedOverlays.map((item) => createOverlayTarget([item])) : [],
    commitRect,
  };
}
