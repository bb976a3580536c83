import type { MediaInfo } from '../media';

/** Two photos of this size, decoded and drawn at once, stay within a phone's memory. */
const MAX_SHARING_PIXELS = 4096 * 4096;
/** One photo is encoded while the next is decoded. */
const PHOTOS_AT_ONCE = 2;

type Weight = Pick<MediaInfo, 'kind' | 'width' | 'height'>;

export type BatchOutcome<Result> = { status: 'done'; result: Result } | { status: 'failed'; error: unknown };

export type BatchProgress = {
  /** Of the whole run, from 0 to 1. Each file counts the same. */
  fraction: number;
  settled: number;
  /** How far each file under way is, by its index. */
  running: ReadonlyMap<number, number>;
};

/** `Signal` is the runtime's `AbortSignal`, which the model has no type for. */
export type BatchRun<Item, Info extends Weight, Result, Signal extends { aborted: boolean }> = {
  signal: Signal;
  /** Called in order, one file ahead of the work. If it throws, the file has failed. */
  infoOf(item: Item, index: number): Info | Promise<Info>;
  work(
    item: Item,
    step: { index: number; info: Info; signal: Signal; onProgress(fraction: number): void },
  ): Promise<Result>;
  /** Awaited before another file takes this one's place. If it throws, the run winds down and rejects. */
  onSettled(item: Item, outcome: BatchOutcome<Result>, index: number): void | Promise<void>;
  onProgress?(progress: BatchProgress): void;
};

const runsAlone = ({ kind, width, height }: Weight): boolean => kind !== 'image' || width * height > MAX_SHARING_PIXELS;

/**
 * Works through `items` in order, going on past a failure, and resolves when no work is left running. After an abort it
 * starts nothing, and a file that was cut short is not settled: it has not failed, and is still to do.
 */
export async function runBatch<Item, Info extends Weight, Result, Signal extends { aborted: boolean }>(
  items: readonly Item[],
  { signal, infoOf, work, onSettled, onProgress }: BatchRun<Item, Info, Result, Signal>,
): Promise<void> {
  const running = new Map<number, number>();
  const tasks = new Set<Promise<void>>();
  const faults: unknown[] = [];
  let settled = 0;
  let lastRunsAlone = false;
  const isStopped = (): boolean => signal.aborted || faults.length > 0;

  function tell(): void {
    const done = [...running.values()].reduce((sum, fraction) => sum + fraction, settled);
    onProgress?.({ fraction: done / items.length, settled, running: new Map(running) });
  }

  async function settle(item: Item, index: number, outcome: BatchOutcome<Result>): Promise<void> {
    try {
      if (outcome.status === 'done' || !signal.aborted) {
        await onSettled(item, outcome, index);
        settled += 1;
      }
      running.delete(index);
      tell();
    } catch (error) {
      faults.push(error);
    }
  }

  async function attempt(item: Item, index: number, info: Info): Promise<BatchOutcome<Result>> {
    function advance(fraction: number): void {
      const before = running.get(index);
      if (before === undefined) return;
      running.set(index, Math.max(before, Math.min(fraction, 1)));
      tell();
    }
    try {
      running.set(index, 0);
      tell();
      return { status: 'done', result: await work(item, { index, info, signal, onProgress: advance }) };
    } catch (error) {
      return { status: 'failed', error };
    }
  }

  for (const [index, item] of items.entries()) {
    if (isStopped()) break;
    let info: Info;
    try {
      info = await infoOf(item, index);
    } catch (error) {
      await settle(item, index, { status: 'failed', error });
      continue;
    }
    const room = lastRunsAlone || runsAlone(info) ? 1 : PHOTOS_AT_ONCE;
    while (tasks.size >= room) await Promise.race(tasks);
    if (isStopped()) break;
    lastRunsAlone = runsAlone(info);
    const task: Promise<void> = attempt(item, index, info)
      .then((outcome) => settle(item, index, outcome))
      .finally(() => tasks.delete(task));
    tasks.add(task);
  }
  await Promise.all(tasks);
  if (faults.length > 0) throw faults[0];
}
