/** Long enough to fall between one screen's previews and the next's. */
const IDLE_MS = 3000;

let busy = 0;
const listeners = new Set<() => void>();

function count(change: number): void {
  busy += change;
  listeners.forEach((listener) => listener());
}

/** Marks a call that the user waits for. */
export async function whileBusy<Result>(call: () => Promise<Result>): Promise<Result> {
  count(1);
  return call().finally(() => count(-1));
}

/**
 * Starts `work` when the engine has had nothing to do for a while, and aborts it as soon as the engine is wanted. It is
 * started again at every pause until it resolves with true. Returns how to stop.
 */
export function whenEngineIsIdle(work: (signal: AbortSignal) => Promise<boolean>): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let attempt: AbortController | undefined;

  function pause(): void {
    clearTimeout(timer);
    attempt?.abort();
  }

  function stop(): void {
    listeners.delete(wait);
    pause();
  }

  function wait(): void {
    pause();
    if (busy > 0) return;
    timer = setTimeout(() => {
      const { signal } = (attempt = new AbortController());
      void work(signal).then((isOver) => (isOver ? stop() : signal.aborted || wait()));
    }, IDLE_MS);
  }

  listeners.add(wait);
  wait();
  return stop;
}
