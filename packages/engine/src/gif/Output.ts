import { CHUNK_BYTES } from '../client/protocol';
import type { ByteRange, Bytes, WritableFile } from '../context';
import { bytesInTurn } from './codes';

/** Each write crosses the bridge, so small frames go together. */
const BATCH = { bytes: 8 * CHUNK_BYTES, own: 2 * CHUNK_BYTES };

/** Appends bytes, and ranges of the source that the host copies. One batch is written while the next is filled. */
export class Output {
  length = 0;
  private written = 0;
  private pieces: (ByteRange | Bytes)[] = [];
  private readonly roomFor = bytesInTurn();
  /** The batch's own bytes. Those from `listed` up to `filled` are not yet among the pieces. */
  private own: Bytes;
  private listed = 0;
  private filled = 0;
  private writing = Promise.resolve();

  constructor(
    private readonly file: WritableFile,
    private readonly sourceUri: string,
    private readonly batch: typeof BATCH = BATCH,
  ) {
    this.own = this.roomFor(batch.own);
  }

  /** The pieces' memory is free again once this is done. */
  async add(pieces: (ByteRange | Uint8Array)[]): Promise<void> {
    for (const piece of pieces) {
      const length = Array.isArray(piece) ? piece[1] - piece[0] : piece.length;
      for (let done = 0; done < length;) {
        done += this.take(piece, done, length - done);
        if (this.length - this.written === this.batch.bytes || this.filled === this.batch.own) await this.send();
      }
    }
  }

  /** Waits until all is written. */
  async flush(): Promise<void> {
    await this.send();
    await this.writing;
  }

  /** Answers with how many of the piece's `count` bytes from `from` on the batch had room for. */
  private take(piece: ByteRange | Uint8Array, from: number, count: number): number {
    count = Math.min(count, this.written + this.batch.bytes - this.length);
    if (Array.isArray(piece)) {
      this.listOwn();
      this.pieces.push([piece[0] + from, piece[0] + from + count]);
    } else {
      count = Math.min(count, this.batch.own - this.filled);
      this.own.set(count < piece.length ? piece.subarray(from, from + count) : piece, this.filled);
      this.filled += count;
    }
    this.length += count;
    return count;
  }

  private listOwn(): void {
    if (this.listed < this.filled) this.pieces.push(this.own.subarray(this.listed, this.filled));
    this.listed = this.filled;
  }

  private async send(): Promise<void> {
    const { file, pieces, written, own, filled } = this;
    const hasRanges = pieces.length > 0;
    this.listOwn();
    await this.writing;
    this.writing = hasRanges ? file.appendFrom(this.sourceUri, pieces) : file.write(written, own.subarray(0, filled));
    // A failure is met when it is next waited for.
    this.writing.catch(() => {});
    this.own = this.roomFor(this.batch.own);
    this.pieces = [];
    this.written = this.length;
    this.listed = this.filled = 0;
  }
}
