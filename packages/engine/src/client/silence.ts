const TICK_MS = 1000;
/**
 * One call into a wasm decoder can hold a slow phone's worker for a minute. Ticks are counted, not seconds, so that
 * time for which the app was suspended is not held against the worker.
 */
const MOST_SILENT_TICKS = 180;

export type SilenceWatch = {
  heard(): void;
  /** Silence counts only while an answer is awaited. It adds up over calls, so that a retry does not wait anew. */
  setWaiting(isWaiting: boolean): void;
};

/** The watchdog runs inside the worker, so it hangs with it. This listens from the outside. */
export function watchSilence(onHung: () => void): SilenceWatch {
  let ticks = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function tick(): void {
    timer = ++ticks < MOST_SILENT_TICKS ? setTimeout(tick, TICK_MS) : undefined;
    if (timer === undefined) onHung();
  }

  return {
    heard: () => void (ticks = 0),
    setWaiting(isWaiting) {
      if (isWaiting) timer ??= setTimeout(tick, TICK_MS);
      else if (timer !== undefined) {
        clearTimeout(timer);
        timer = undefined;
      }
    },
  };
}
