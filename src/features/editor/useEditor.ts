import { useAtomValue } from 'jotai';
import { useCallback, useMemo, useState } from 'react';
import { useEventData } from '../../components/overlay/useEventData';
import type { Playback } from '../../components/playback/playback';
import { useEventTimeSelector } from '../../components/playback/useEventTimeSelector';
import { usePlayback } from '../../components/playback/usePlayback';
import { useEventVehicleData } from '../../components/vehicleData/useEventVehicleData';
import { createFrameComposer, type Scene } from '../../domain/edit/composeFrame';
import { enlargeCamera } from '../../domain/edit/editMasks';
import type { EventData } from '../../domain/edit/eventData';
import { REFERENCE_FRAME_SIZES } from '../../domain/edit/layout';
import { isAppWatermark, type OverlayItem } from '../../domain/edit/overlayItem';
import type { Project } from '../../domain/edit/project';
import { getProjectTimeMapping, resolveTrimRange } from '../../domain/edit/projectTimes';
import { applyEntitlement } from '../../domain/export/applyEntitlement';
import { isOverlayDrawn } from '../../domain/overlay/widgets/createWidgetParts';
import { getOpeningTimeMs } from '../../domain/playback/openingPosition';
import type { Camera } from '../../domain/recording/camera';
import type { EventTimeline } from '../../domain/recording/eventTimeline';
import { isTimeInRange } from '../../domain/time/timeRange';
import type { OpenedEvent } from '../../storage/library/openedEvent';
import { isProAtom } from '../../storage/pro/entitlement';
import { useProjectHistory, type ProjectHistory } from './useProjectHistory';

export type Tool = 'layout' | 'overlays' | 'trim' | 'hyperlapse' | 'privacy' | 'templates';

/** It can name an item that an undo has removed; it then selects nothing. */
export type Selection =
  | { type: 'overlays'; ids: string[] }
  | { type: 'slot'; camera: Camera }
  | { type: 'mask' | 'speedRange'; id: string }
  | null;

export type Editor = ProjectHistory & {
  event: OpenedEvent;
  timeline: EventTimeline;
  eventData: EventData;
  vehicleDataStatus: ReturnType<typeof useEventVehicleData>['status'];
  playback: Playback;
  /** What the canvas draws: `project` with its watermark, or the enlarged camera. */
  previewProject: Project;
  /** At the playhead, in pixels of the reference frame. */
  scene: Scene;
  /** The items that the preview draws. */
  visibleOverlays: OverlayItem[];
  selectedOverlays: OverlayItem[];
  tool: Tool;
  selectTool: (tool: Tool) => void;
  selection: Selection;
  setSelection: (selection: Selection) => void;
  /** While true, the canvas shows only the camera of the selected mask. */
  isMaskCameraEnlarged: boolean;
  setIsMaskCameraEnlarged: (isEnlarged: boolean) => void;
};

/** The watermark is as it will be exported. Pro widgets stay, because they can be previewed for free. */
function getPreviewOverlays(project: Project, isPro: boolean): OverlayItem[] {
  const watermarks = applyEntitlement(project, isPro).overlays.filter(isAppWatermark);
  return [...project.overlays.filter((item) => !isAppWatermark(item)), ...watermarks];
}

export function useEditor(event: OpenedEvent): Editor {
  const { timeline } = event;
  const history = useProjectHistory(timeline);
  const { project, committedProject } = history;
  const vehicleData = useEventVehicleData(event);
  const eventData = useEventData(event, vehicleData.snapshots);
  const isPro = useAtomValue(isProAtom);
  const [tool, setTool] = useState<Tool>('overlays');
  const [selection, setSelection] = useState<Selection>(null);
  const [isMaskCameraEnlarged, setIsMaskCameraEnlarged] = useState(false);

  const rateRanges = useMemo(
    () =>
      getProjectTimeMapping(committedProject, timeline).spans.map(({ startMs, endMs, speed }) => ({
        startMs,
        endMs,
        rate: speed,
      })),
    [committedProject, timeline],
  );
  const range = resolveTrimRange(committedProject, timeline);
  const openingTimeMs = getOpeningTimeMs(timeline);
  const initialEventTimeMs = isTimeInRange(openingTimeMs, range) ? openingTimeMs : range.startMs;
  const playback = usePlayback({ timeline, range, rateRanges, initialEventTimeMs });

  // The overlays keep their identity through a drag of a crop or a range, so their layers are reused.
  const { overlays } = project;
  const previewOverlays = useMemo(
    () => getPreviewOverlays({ ...committedProject, overlays }, isPro),
    [committedProject, overlays, isPro],
  );
  const enlargedCamera =
    isMaskCameraEnlarged && selection?.type === 'mask'
      ? project.masks.find(({ id }) => id === selection.id)?.camera
      : undefined;
  const previewProject = useMemo(
    () =>
      enlargedCamera ? enlargeCamera(project, enlargedCamera) : { ...project, overlays: previewOverlays },
    [project, previewOverlays, enlargedCamera],
  );
  const { orientation } = previewProject;
  const composer = useMemo(
    () => createFrameComposer(eventData, REFERENCE_FRAME_SIZES[orientation]),
    [eventData, orientation],
  );
  const scene = useEventTimeSelector(
    playback,
    useCallback(
      (eventTimeMs: number) => composer.getScene(previewProject, eventTimeMs),
      [composer, previewProject],
    ),
  );

  // A drag selects its mask when it starts, and the canvas must not change under it.
  function changeSelection(nextSelection: Selection): void {
    setSelection(nextSelection);
    if (nextSelection?.type !== 'mask' || !enlargedCamera) setIsMaskCameraEnlarged(false);
  }

  const visibleOverlays = previewOverlays.filter(({ type }) =>
    isOverlayDrawn(type, eventData, project.isSpeedAndLocationHidden),
  );
  return {
    ...history,
    event,
    timeline,
    eventData,
    vehicleDataStatus: vehicleData.status,
    playback,
    previewProject,
    scene,
    visibleOverlays,
    selectedOverlays:
      selection?.type === 'overlays' ? visibleOverlays.filter(({ id }) => selection.ids.includes(id)) : [],
    tool,
    selectTool: (nextTool) => {
      setTool(nextTool);
      if (nextTool !== tool) changeSelection(null);
    },
    selection,
    setSelection: changeSelection,
    isMaskCameraEnlarged: enlargedCamera !== undefined,
    setIsMaskCameraEnlarged,
  };
}
