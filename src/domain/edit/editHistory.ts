const MAX_UNDO_STEP_COUNT = 100;

export type EditHistory<State> = { past: readonly State[]; present: State; future: readonly State[] };

export function createHistory<State>(present: State): EditHistory<State> {
  return { past: [], present, future: [] };
}

/** An edit that changes nothing is no undo step. `State` must be serializable as JSON. */
export function recordEdit<State>(history: EditHistory<State>, state: State): EditHistory<State> {
  if (JSON.stringify(state) === JSON.stringify(history.present)) return history;
  return { past: [...history.past, history.present].slice(-MAX_UNDO_STEP_COUNT), present: state, future: [] };
}

export function undoEdit<State>(history: EditHistory<State>): EditHistory<State> {
  const { past, present, future } = history;
  const previous = past.at(-1);
  return previous ? { past: past.slice(0, -1), present: previous, future: [present, ...future] } : history;
}

export function redoEdit<State>(history: EditHistory<State>): EditHistory<State> {
  const [next, ...future] = history.future;
  return next ? { past: [...history.past, history.present], present: next, future } : history;
}
