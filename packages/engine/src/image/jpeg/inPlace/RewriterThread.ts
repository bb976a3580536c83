import { ProblemError } from '@video-stamp/model';
import type { Bytes, Io } from '../../../context';
import type { BlockGrid, Definitions } from './grid';
import type { Band } from './ScanRewriter';

/** Long enough to span the gap between two photos of a batch. Ending a worker frees all its memory at once. */
const IDLE_MS = 5000;

/** Their code is compiled by now, which makes a photo nearly twice as quick. */
const idle = new Map<RewriterThread, ReturnType<typeof setTimeout>>();
let scriptUrl: string | undefined;

/** Has a thread start while the photo is still being read. */
export async function prepareRewriter(io: Io): Promise<void> {
  (await RewriterThread.start(io))[Symbol.dispose]();
}

/** A `ScanRewriter` on a thread of its own, so that a batch uses two cores and a file is saved while it is made. */
export class RewriterThread implements Disposable {
  /** The worker answers in the order in which it is asked. */
  private readonly waiting: { resolve(answer: unknown): void; reject(error: Error): void }[] = [];
  private fault: Error | undefined;

  private constructor(private readonly worker: Worker) {
    worker.onmessage = ({ data }: MessageEvent<{ answer: unknown }>) => this.waiting.shift()?.resolve(data.answer);
    worker.onerror = (event) => {
      // It would otherwise reach the engine's own handler, which stops every call.
      event.preventDefault();
      this.fault = new ProblemError('unexpected', { detail: event.message });
      for (const { reject } of this.waiting.splice(0)) reject(this.fault);
    };
  }

  static async start(io: Io): Promise<RewriterThread> {
    for (const [thread, timer] of idle) {
      clearTimeout(timer);
      idle.delete(thread);
      return thread;
    }
    scriptUrl ??= URL.createObjectURL(new Blob([await io.asset('jpegRewriter.fillin')], { type: 'text/javascript' }));
    return new RewriterThread(new Worker(scriptUrl));
  }

  /** The export's tables. Null if the blocks are unfit, or if the thread has failed: the decoder needs no thread. */
  findBlocks({ scan, axes, size, unit, channels, shift }: BlockGrid): Promise<Definitions | null> {
    // The decoder needs the original if the blocks turn out to be unfit.
    const coded = scan.coded.slice();
    const grid = { scan: { ...scan, coded }, axes, size, unit, channels, shift };
    return this.ask<Definitions | null>(grid, [coded.buffer]).catch(() => null);
  }

  /** Uses up the band's inks. */
  write(band: Band): Promise<Bytes> {
    const buffers = band.inks.map(({ pixels }) => pixels.buffer);
    return this.ask(band, buffers);
  }

  [Symbol.dispose](): void {
    const end = (): void => {
      idle.delete(this);
      this.worker.terminate();
    };
    if (this.fault || this.waiting.length > 0) end();
    else idle.set(this, setTimeout(end, IDLE_MS));
  }

  private ask<Answer>(question: BlockGrid | Band, buffers: ArrayBuffer[]): Promise<Answer> {
    const answer = new Promise<Answer>((resolve, reject) => {
      if (this.fault) return reject(this.fault);
      this.waiting.push({ resolve, reject });
      this.worker.postMessage(question, buffers);
    });
    // Questions are asked ahead, and a failure is heard when its turn comes.
    answer.catch(() => undefined);
    return answer;
  }
}
