const LONGEST_TURN_MS = 50;

/** Awaited between frames. Now and then it lets the worker read its messages, one of which may be a Cancel. */
export function pacer(signal: AbortSignal): () => Promise<void> {
  let turnStart = performance.now();
  return async () => {
    if (performance.now() - turnStart > LONGEST_TURN_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      turnStart = performance.now();
    }
    signal.throwIfAborted();
  };
}
