import { ProblemError } from '@video-stamp/model';
import type { Bytes, Io } from '../../../context';
import type { BlockGrid } from './grid';
import type { Band } from './ScanRewriter';

/** Long enough to span the gap between two photos of a batch. Ending a worker frees all its memory at once. */
const IDLE_MS = 5000;

/** Their code is compiled by now, which makes a photo nearly twice as quick. */
const idle = new Map<Worker, ReturnType<typeof setTimeout>>();
let scriptUrl: string | undefined;

async function takeWorker(io: Io): Promise<Worker> {
  for (const [worker, timer] of idle) {
    clearTimeout(timer);
    idle.delete(worker);
    return worker;
  }
  scriptUrl ??= URL.createObjectURL(new Blob([await io.asset('jpegRewriter.fillin')], { type: 'text/javascript' }));
  return new Worker(scriptUrl);
}

function keepWorker(worker: Worker): void {
  const end = (): void => {
    idle.delete(worker);
    worker.terminate();
  };
  idle.set(worker, setTimeout(end, IDLE_MS));
}

/** Has a thread start while the photo is still being read. */
export async function prepareRewriter(io: Io): Promise<void> {
  keepWorker(await takeWorker(io));
}

/** A `ScanRewriter` on a thread of its own, so that a batch uses two cores and a file is saved while it is made. */
export class RewriterThread implements Disposable {
  /** The worker answers in the order in which it is asked. */
  private readonly waiting: { resolve(answer: unknown): void; reject(error: Error): void }[] = [];
  private fault: Error | undefined;

  private constructor(private readonly worker: Worker) {
    worker.onmessage = ({ data }) => this.waiting.shift()?.resolve(data);
    worker.onerror = (event) => {
      // It would otherwise reach the engine's own handler, which stops every call.
      event.preventDefault();
      this.fault = new ProblemError('unexpected', { detail: event.message });
      for (const { reject } of this.waiting.splice(0)) reject(this.fault);
    };
  }

  static async start(io: Io): Promise<RewriterThread> {
    return new RewriterThread(await takeWorker(io));
  }

  findBlocks({ scan, axes, size, unit, channels, shift }: BlockGrid): Promise<boolean> {
    // The decoder needs the original if the blocks turn out to be unfit.
    const coded = scan.coded.slice();
    return this.ask({ scan: { ...scan, coded }, axes, size, unit, channels, shift }, [coded.buffer]);
  }

  /** Uses up the band's inks. */
  write(band: Band): Promise<Bytes> {
    const buffers = band.inks.map(({ pixels }) => pixels.buffer);
    return this.ask(band, buffers);
  }

  [Symbol.dispose](): void {
    if (this.fault || this.waiting.length > 0) this.worker.terminate();
    else keepWorker(this.worker);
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
