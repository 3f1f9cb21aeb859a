import type { Size } from '../math/geometry';
import type { DrawCommand } from '../overlay/drawCommand';
import { createLayers, type AnimatedLayer } from '../overlay/layer';
import { memoizeLast } from '../overlay/memoizeLast';
import { createInteriorParts } from '../overlay/widgets/interiorWidget';
import type { Camera } from '../recording/camera';
import { findSegmentAt, type TimelineSegment } from '../recording/eventTimeline';
import { findCutCameraAt } from './directorCuts';
import type { EventData } from './eventData';
import { createFrameSources, type FrameSource } from './frameSources';
import { LAYOUT, REFERENCE_FRAME_SIZES, type Orientation } from './layout';
import type { OverlayItem } from './overlayItem';
import { createOverlayLayers } from './overlayLayers';
import { createMaskLayers } from './privacyMasks';
import type { Project } from './project';
import { resolveMasks } from './projectTimes';
import { createCameraLabelLayers, createInsetBorderLayers, createNoVideoLayers } from './slotLayers';

/** The sources and layers of a range of event time without a cut or a segment boundary. */
export type Scene = { sources: FrameSource[]; layers: AnimatedLayer[] };

type FrameLayer = Omit<AnimatedLayer, 'getCommands'> & { commands: DrawCommand[] };

/** `sources` are drawn in order over black, then `layers` in order. */
export type ComposedFrame = { sources: FrameSource[]; layers: FrameLayer[] };

export type FrameComposer = {
  /** Returns the same object until `project`, the cut camera or the segment changes. */
  getScene(project: Project, eventTimeMs: number): Scene;
  /** Within a scene, `sources` is the same array, and so is `commands` of a layer that did not change. */
  composeFrame(project: Project, eventTimeMs: number): ComposedFrame;
};

/** The one description of an output frame of `frameSize` pixels, for the preview and the export. */
export function createFrameComposer(eventData: EventData, frameSize: Size): FrameComposer {
  const { timeline } = eventData;
  const frameRect = { x: 0, y: 0, width: frameSize.width, height: frameSize.height };
  const cuts = eventData.cuts.filter(({ camera }) => timeline.cameras.includes(camera));

  const getOverlayLayers = memoizeLast((overlays: OverlayItem[], isSpeedAndLocationHidden: boolean) =>
    createOverlayLayers(eventData, frameRect, overlays, isSpeedAndLocationHidden),
  );
  const getInteriorLayers = memoizeLast((orientation: Orientation) => {
    const scale = frameRect.width / REFERENCE_FRAME_SIZES[orientation].width;
    return createLayers('interior', createInteriorParts(orientation, eventData), {
      x: 0,
      y: 0,
      scale,
      frameRect,
    });
  });

  const createScene = memoizeLast(
    (project: Project, segment: TimelineSegment, cutCamera: Camera | null): Scene => {
      const sources = createFrameSources(eventData, frameRect, project, segment, cutCamera);
      const layers = [
        ...createNoVideoLayers(project, frameRect, sources, segment),
        ...resolveMasks(project, timeline).flatMap((mask) => createMaskLayers(mask, sources, segment)),
        ...(project.layoutId === LAYOUT.interior ? getInteriorLayers(project.orientation) : []),
        ...createInsetBorderLayers(project, frameRect, sources),
        ...createCameraLabelLayers(project, frameRect, sources),
        ...getOverlayLayers(project.overlays, project.isSpeedAndLocationHidden),
      ];
      return { sources, layers };
    },
  );

  function getScene(project: Project, eventTimeMs: number): Scene {
    const cutCamera = project.areDirectorCutsApplied ? findCutCameraAt(cuts, eventTimeMs) : null;
    return createScene(project, findSegmentAt(timeline, eventTimeMs), cutCamera);
  }

  function composeFrame(project: Project, eventTimeMs: number): ComposedFrame {
    const { sources, layers } = getScene(project, eventTimeMs);
    return {
      sources,
      layers: layers.map(({ id, overlayId, bounds, opacity, getCommands }) => {
        return { id, overlayId, bounds, opacity, commands: getCommands(eventTimeMs) };
      }),
    };
  }

  return { getScene, composeFrame };
}
