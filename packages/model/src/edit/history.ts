/** An undo stack. `open` says that the present belongs to a move that is still going on. */
export type History<State> = Readonly<{
  past: readonly State[];
  present: State;
  future: readonly State[];
  open: boolean;
}>;

export const MAX_UNDO_STEPS = 200;

export const startHistory = <State>(present: State): History<State> => ({ past: [], present, future: [], open: false });

/** Makes `next` the present. Until `settle`, further changes join the same step, so a whole drag is undone at once. */
export const adjust = <State>({ past, present, open }: History<State>, next: State): History<State> => ({
  past: open ? past : [...past, present].slice(-MAX_UNDO_STEPS),
  present: next,
  future: [],
  open: true,
});

export const settle = <State>(history: History<State>): History<State> => ({ ...history, open: false });

export function undo<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  const previous = past[past.length - 1];
  if (previous === undefined) return history;
  return { past: past.slice(0, -1), present: previous, future: [present, ...future], open: false };
}

export function redo<State>(history: History<State>): History<State> {
  const [next, ...future] = history.future;
  if (next === undefined) return history;
  return { past: [...history.past, history.present], present: next, future, open: false };
}
