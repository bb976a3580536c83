const LONGEST_TURN_MS = 10;

/** A timer would do, but browsers make one that follows others wait for 4 ms. */
function nextTask(): Promise<void> {
  const { port1, port2 } = new MessageChannel();
  return new Promise((resolve) => {
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });
}

/** Awaited between frames. Now and then it lets the worker read its messages: a Cancel, or that a write is done. */
export function pacer(signal: AbortSignal): () => Promise<void> {
  let turnStart = performance.now();
  return async () => {
    if (performance.now() - turnStart > LONGEST_TURN_MS) {
      await nextTask();
      turnStart = performance.now();
    }
    signal.throwIfAborted();
  };
}
