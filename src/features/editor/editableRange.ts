import { setMaskRange } from '../../domain/edit/editMasks';
import { findFreeRange, putSpeedRange, setRangeEdge, type RangeEdge } from '../../domain/edit/editRanges';
import {
  resolveMasks,
  resolveSpeedRanges,
  resolveTrimRange,
  setTrimRange,
  type TimelineMask,
  type TimelineSpeedRange,
} from '../../domain/edit/projectTimes';
import { colors } from '../../domain/overlay/colors';
import type { TimeRange } from '../../domain/time/timeRange';
import type { Editor } from './useEditor';
import type { ProjectUpdate } from './useProjectHistory';

/** The range that the filmstrip's handles, "Start here", "End here" and the keys I and O change. */
export type EditableRange = {
  name: string;
  color: string;
  range: TimeRange;
  limits: TimeRange;
  createUpdate: (range: TimeRange) => ProjectUpdate;
};

export function findSelectedMask({ project, timeline, selection }: Editor): TimelineMask | undefined {
  return selection?.type === 'mask'
    ? resolveMasks(project, timeline).find(({ id }) => id === selection.id)
    : undefined;
}

export function findSelectedSpeedRange({
  project,
  timeline,
  selection,
}: Editor): TimelineSpeedRange | undefined {
  return selection?.type === 'speedRange'
    ? resolveSpeedRanges(project, timeline).find(({ id }) => id === selection.id)
    : undefined;
}

export function getEditableRange(editor: Editor): EditableRange | null {
  const { project, timeline, tool } = editor;
  const eventRange = { startMs: 0, endMs: timeline.durationMs };
  if (tool === 'privacy') {
    const mask = findSelectedMask(editor);
    if (!mask) return null;
    const createUpdate =
      (range: TimeRange): ProjectUpdate =>
      (current) =>
        setMaskRange(current, timeline, mask.id, range);
    return { name: 'Mask', color: colors.accent, range: mask, limits: eventRange, createUpdate };
  }
  if (tool === 'hyperlapse') {
    const speedRange = findSelectedSpeedRange(editor);
    if (!speedRange) return null;
    const limits = findFreeRange(project, timeline, speedRange.startMs, speedRange.id) ?? speedRange;
    const createUpdate =
      ({ startMs, endMs }: TimeRange): ProjectUpdate =>
      (current) =>
        putSpeedRange(current, timeline, { ...speedRange, startMs, endMs });
    return { name: 'Speed range', color: colors.accent, range: speedRange, limits, createUpdate };
  }
  const createUpdate =
    (range: TimeRange): ProjectUpdate =>
    (current) =>
      setTrimRange(current, timeline, range);
  return {
    name: 'Trim',
    color: colors.textPrimary,
    range: resolveTrimRange(project, timeline),
    limits: eventRange,
    createUpdate,
  };
}

export function setEdgeAtPlayhead(editor: Editor, edge: RangeEdge): void {
  const editableRange = getEditableRange(editor);
  if (!editableRange) return;
  const { range, limits, createUpdate } = editableRange;
  editor.commitEdit(createUpdate(setRangeEdge(range, edge, editor.playback.getEventTimeMs(), limits)));
}
