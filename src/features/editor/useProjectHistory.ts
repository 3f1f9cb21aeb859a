import { atom, useAtomValue, useStore } from 'jotai';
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

export function useProjectHistory(timeline: EventTimeline): ProjectHistory {
  const store = useStore();
  const runAction = useRunAction();
  // An atom, because gesture callbacks arrive between renders and must build on each other.
  const [stateAtom] = useState(() =>
    atom<HistoryState>({ history: createHistory(getProject(store.get, timeline)), draft: null, revision: 0 }),
  );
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
