const INTERVAL_MS = 5000;

let tell: (() => void) | undefined;
let lastMs = -Infinity;

export function onPulse(listener: () => void): void {
  tell = listener;
}

/**
 * Says that a file or a codec has moved, for calls that report no progress. It comes from the work and not from a
 * timer, which would go on beating while a call waits for something that never comes.
 */
export function pulse(): void {
  if (performance.now() - lastMs < INTERVAL_MS) return;
  lastMs = performance.now();
  tell?.();
}
