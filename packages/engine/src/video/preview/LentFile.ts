import { ProblemError } from '@video-stamp/model';
import type { Bytes, ReadableFile } from '../../context';

/** A file that outlives a call. It may be read only while a call names it, so a read in between waits for the next. */
export class LentFile implements ReadableFile {
  private file: ReadableFile | undefined;
  private isClosed = false;
  private readonly waiting: (() => void)[] = [];
  private readonly reads = new Set<Promise<Bytes>>();

  constructor(readonly size: number) {}

  async read(start: number, end: number): Promise<Bytes> {
    while (!this.file) {
      if (this.isClosed) throw new ProblemError('cancelled');
      await new Promise<void>((resolve) => this.waiting.push(resolve));
    }
    const read = this.file.read(start, end);
    this.reads.add(read);
    return read.finally(() => this.reads.delete(read));
  }

  async during<Result>(file: ReadableFile, use: () => Promise<Result>): Promise<Result> {
    this.file = file;
    this.wake();
    try {
      return await use();
    } finally {
      this.file = undefined;
      // A long read crosses the bridge in parts, and the last would come after the loan.
      await Promise.allSettled(this.reads);
    }
  }

  close(): void {
    this.isClosed = true;
    this.wake();
  }

  private wake(): void {
    this.waiting.splice(0).forEach((resolve) => resolve());
  }
}
