import { setTimeout as sleep } from 'node:timers/promises';

/** Opens what carries a bridge's messages, in both directions. */
export type Link = () => (message: string, deliver: (message: string) => void) => void;

export const direct: Link = () => (message, deliver) => deliver(message);

/** Carries one message at a time, as a phone's main thread does. */
export const heldTo =
  (bytesPerSecond: number): Link =>
  () => {
    let queue = Promise.resolve();
    let freeAtMs = 0;
    return (message, deliver) => {
      const dueMs = (freeAtMs = Math.max(freeAtMs, performance.now()) + (message.length / bytesPerSecond) * 1000);
      queue = queue.then(async () => {
        // A timer cannot wait less. What is owed stays in `freeAtMs`.
        if (dueMs - performance.now() >= 1) await sleep(dueMs - performance.now());
        deliver(message);
      });
    };
  };
