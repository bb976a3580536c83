import { ProblemError } from '@video-stamp/model';
import type { Output } from 'mediabunny';

/** Cancels an output after `error`. That waits for its writes, but after a stall there are none, and it may never end. */
export async function abandon(output: Output, error: unknown): Promise<void> {
  const cancelled = output.cancel().catch(() => undefined);
  const isStall = error instanceof ProblemError && error.problem.code === 'codec-stalled';
  if (!isStall || output.state !== 'finalizing') await cancelled;
}
