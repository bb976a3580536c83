import { checkGifLimits, ProblemError } from '@video-stamp/model';
import { concat, textOf } from '../metadata/bytes';
import {
  BLOCK,
  DISPOSAL,
  LABEL,
  LOOP_APPLICATION,
  NO_INDEX,
  type Disposal,
  type FrameHead,
  type Gif,
  type ListedFrame,
} from './format';

type Control = Pick<FrameHead, 'transparent' | 'disposal' | 'delayMs'>;

const NO_CONTROL: Control = { transparent: NO_INDEX, disposal: DISPOSAL.keep, delayMs: 0 };

// Some old encoders write 4 for "restore", and browsers follow them.
const DISPOSALS: Record<number, Disposal> = { 2: DISPOSAL.clear, 3: DISPOSAL.restore, 4: DISPOSAL.restore };

const NOTE_START = 'capture-time=';
const LONGEST_NOTE = 1024;

const u16At = (bytes: Uint8Array, at: number): number => (bytes[at] ?? 0) | ((bytes[at + 1] ?? 0) << 8);

class CutShort extends ProblemError {
  constructor() {
    super('damaged-file');
  }
}

class Reader {
  at = 0;

  constructor(readonly bytes: Uint8Array) {}

  take(count: number): Uint8Array {
    if (this.at + count > this.bytes.length) throw new CutShort();
    return this.bytes.subarray(this.at, (this.at += count));
  }

  palette(flags: number): Uint8Array | undefined {
    return flags & 0x80 ? this.take(6 << (flags & 7)).slice() : undefined;
  }

  /** One byte, and the sub-blocks after it. */
  block(): Uint8Array {
    let end = this.at + 1;
    while (this.bytes[end]) end += this.bytes[end]! + 1;
    return this.take(end + 1 - this.at);
  }
}

function commentIn(block: Uint8Array): string {
  const parts: Uint8Array[] = [];
  for (let at = 1; block[at] && at < LONGEST_NOTE; at += block[at]! + 1)
    parts.push(block.subarray(at + 1, at + 1 + block[at]!));
  return textOf(concat(...parts));
}

const controlIn = (block: Uint8Array): Control => ({
  disposal: DISPOSALS[(block[2]! >> 2) & 7] ?? DISPOSAL.keep,
  delayMs: 10 * u16At(block, 3),
  transparent: block[2]! & 1 ? block[5]! : NO_INDEX,
});

function readApplication(block: Uint8Array, gif: Gif): void {
  const [name, body] = [textOf(block.subarray(2, 13)), block.subarray(13)];
  if ([LOOP_APPLICATION, 'ANIMEXTS1.0'].includes(name) && body[1] === 1) gif.loopCount ??= u16At(body, 2);
  // XMP is not cut into sub-blocks: a ramp of bytes after it leads any reader to the terminator.
  if (name === 'XMP DataXMP') gif.xmp ??= body.slice();
}

/** The reader's bytes are the file's from `passed` on. */
function readFrame(reader: Reader, passed: number, control: Control, shared: Uint8Array): ListedFrame {
  const head = reader.take(9);
  const rect = { x: u16At(head, 0), y: u16At(head, 2), width: u16At(head, 4), height: u16At(head, 6) };
  const palette = reader.palette(head[8]!) ?? shared;
  const start = passed + reader.at;
  return { ...control, rect, palette, interlaced: Boolean(head[8]! & 0x40), start, end: start + reader.block().length };
}

function checkPixels({ size, frames }: Gif): void {
  const covered = frames.map(({ rect }) => Math.max(rect.width * rect.height, size.width * size.height));
  const sides = [size, ...frames.map(({ rect }) => rect)].flatMap(({ width, height }) => [width, height]);
  checkGifLimits({ side: Math.max(...sides), pixels: covered.reduce((sum, pixels) => sum + pixels) });
}

/** Lists a GIF's frames as its bytes come, and holds it to the limits. It keeps no frame's data, and decodes none. */
export class GifParser {
  private readonly gif: Gif;
  private control = NO_CONTROL;
  /** Starts with the `held` bytes of a block that is not yet whole, which come after `passed` others in the file. */
  private room = new Uint8Array();
  private held = 0;
  private passed: number;
  private hasEnded = false;

  /** `start` holds at least the header and the file's palette. */
  constructor(start: Uint8Array) {
    const reader = new Reader(start);
    const head = reader.take(13);
    const size = { width: u16At(head, 6), height: u16At(head, 8) };
    this.gif = { size, palette: reader.palette(head[10]!) ?? new Uint8Array(), frames: [] };
    this.passed = reader.at;
    this.add(start.subarray(reader.at));
  }

  /** Takes the file's next bytes. */
  add(piece: Uint8Array): void {
    if (this.hasEnded) return;
    const reader = new Reader(this.held > 0 ? this.hold(piece) : piece);
    let done = 0;
    try {
      for (; !this.hasEnded && done < reader.bytes.length; done = reader.at) this.readBlock(reader);
    } catch (error) {
      if (!(error instanceof CutShort)) throw error;
    }
    this.passed += done;
    this.held = 0;
    if (!this.hasEnded) this.hold(reader.bytes.subarray(done));
  }

  finish(): Gif {
    if (this.held > 0) throw new CutShort();
    const { gif } = this;
    const first = gif.frames[0]?.rect;
    if (first && gif.size.width * gif.size.height === 0)
      gif.size = { width: first.x + first.width, height: first.y + first.height };
    if (!first || gif.size.width * gif.size.height === 0 || gif.frames.some(({ palette }) => palette.length === 0))
      throw new ProblemError('damaged-file');
    checkPixels(gif);
    return gif;
  }

  /** Answers with all that is held by now. */
  private hold(bytes: Uint8Array): Uint8Array {
    const { room, held } = this;
    this.held += bytes.length;
    if (this.held > room.length) (this.room = new Uint8Array(2 * this.held)).set(room.subarray(0, held));
    this.room.set(bytes, held);
    return this.room.subarray(0, this.held);
  }

  /** Changes nothing unless the block is whole. */
  private readBlock(reader: Reader): void {
    const { gif } = this;
    const kind = reader.bytes[reader.at++];
    if (kind === BLOCK.trailer) this.hasEnded = true;
    else if (kind === BLOCK.image) {
      checkGifLimits({ frames: gif.frames.push(readFrame(reader, this.passed, this.control, gif.palette)) });
      this.control = NO_CONTROL;
    } else if (kind === BLOCK.extension) {
      const block = reader.block();
      if (block[0] === LABEL.control && block[1]! >= 4) this.control = controlIn(block);
      if (block[0] === LABEL.application && block[1] === 11) readApplication(block, gif);
      if (block[0] === LABEL.comment && block[1]! > NOTE_START.length && commentIn(block).startsWith(NOTE_START))
        gif.note ??= commentIn(block);
    } else if (kind !== 0) {
      // Stray zeros between blocks are common. After anything else, frames may have been lost.
      throw new ProblemError('damaged-file');
    }
  }
}
