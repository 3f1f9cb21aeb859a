import { atom, useAtomValue, useStore, type PrimitiveAtom } from 'jotai';
import { useState } from 'react';
import {
  createHistory,
  recordEdit,
  redoEdit,
  undoEdit,
  type EditHistory,
} from '../../domain/edit/editHistory';
import type { Project } from '../../domain/edit/project';
import type { EventTimeline } from '../../domain/recording/eventTimeline';
import { getSourceEventIds } from '../../domain/recording/timelineIds';
import { getProject, saveProjectAtom } from '../../storage/edit/projects';
import { useRunAction } from '../../ui/toast';

export type ProjectUpdate = (project: Project) => Project;

export type ProjectHistory = {
  /** Includes the edit in progress. */
  project: Project;
  /** The result of the last finished edit. */
  committedProject: Project;
  /** Increases with each finished edit, undo and redo. */
  revision: number;
  canUndo: boolean;
  canRedo: boolean;
  /** True if the last write failed. The edits stay in memory, and the next write stores all of them. */
  hasUnsavedChanges: boolean;
  /** Shows a step of a drag without saving it. */
  previewEdit: (update: ProjectUpdate) => void;
  /** Finishes the previewed steps and `update` as one undo step, and saves the project. */
  commitEdit: (update?: ProjectUpdate) => void;
  undo: () => void;
  redo: () => void;
  /** Resolves to false, after a toast, if the write fails. */
  saveProject: () => Promise<boolean>;
};

type HistoryState = { history: EditHistory<Project>; draft: Project | null; revision: number };

type LoadedHistory = { sourceEventsKey: string; stateAtom: PrimitiveAtom<HistoryState> };

/**
 * The state is an atom, because gesture callbacks arrive between renders and must build on each other. It
 * is loaded again when an import merges in another source event, whose edits the next save would drop.
 */
function useHistoryAtom(timeline: EventTimeline): PrimitiveAtom<HistoryState> {
  const store = useStore();
  const sourceEventsKey = getSourceEventIds(timeline).join();

  function loadHistory(): LoadedHistory {
    const history = createHistory(getProject(store.get, timeline));
    return { sourceEventsKey, stateAtom: atom<HistoryState>({ history, draft: null, revision: 0 }) };
  }

  const [loadedHistory, setLoadedHistory] = useState(loadHistory);
  if (loadedHistory.sourceEventsKey !== sourceEventsKey) setLoadedHistory(loadHistory());
  return loadedHistory.stateAtom;
}

export function useProjectHistory(timeline: EventTimeline): ProjectHistory {
  const store = useStore();
  const runAction = useRunAction();
  const stateAtom = useHistoryAtom(timeline);
  const { history, draft, revision } = useAtomValue(stateAtom);
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);

  async function saveProject(): Promise<boolean> {
    const isSaved = await runAction(() =>
      store.set(saveProjectAtom, timeline, store.get(stateAtom).history.present),
    );
    setHasUnsavedChanges(!isSaved);
    return isSaved;
  }

  function changeHistory(getNextHistory: (state: HistoryState) => EditHistory<Project>): void {
    const state = store.get(stateAtom);
    const nextHistory = getNextHistory(state);
    store.set(stateAtom, { history: nextHistory, draft: null, revision: state.revision + 1 });
    if (nextHistory !== state.history) void saveProject();
  }

  return {
    project: draft ?? history.present,
    committedProject: history.present,
    revision,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    hasUnsavedChanges,
    previewEdit: (update) =>
      store.set(stateAtom, (state) => ({ ...state, draft: update(state.draft ?? state.history.present) })),
    commitEdit: (update = (project) => project) =>
      changeHistory((state) => recordEdit(state.history, update(state.draft ?? state.history.present))),
    undo: () => changeHistory((state) => undoEdit(state.history)),
    redo: () => changeHistory((state) => redoEdit(state.history)),
    saveProject,
  };
}
