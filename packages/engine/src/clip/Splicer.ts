import { ProblemError } from '@video-stamp/model';
import { EncodedPacketSink, NullTarget, type EncodedPacket, type InputTrack, type Target } from 'mediabunny';
import type { ByteRange, Bytes, ReadableFile, WritableFile } from '../context';
import { concat } from '../metadata/bytes';
import { readSampleOffsets } from './sampleOffsets';

/** Packets from `first` on, in the order in which they are stored, to be handed to a muxer and to nothing else. */
export type PacketsFrom = (first: EncodedPacket) => AsyncIterable<EncodedPacket>;

/** A phone copies on its JavaScript thread, which this keeps free enough to hear Cancel. */
const BATCH_BYTES = 16 * 1024 * 1024;

/** Few enough to join in one call. */
const BATCH_PARTS = 10_000;

/**
 * Copies packets without reading them. The muxer gets blank stand-ins of the right length, and where it writes one,
 * the host copies the real bytes from file to file. They never cross a phone's bridge.
 */
export class Splicer {
  private readonly starts = new WeakMap<Uint8Array, number>();
  private blank = new ArrayBuffer(0);

  constructor(
    private readonly uri: string,
    private readonly file: ReadableFile,
  ) {}

  /** Real packets, where the file does not say where they lie. */
  async packetsOf(track: InputTrack): Promise<PacketsFrom> {
    const sink = new EncodedPacketSink(track);
    const offsets = await readSampleOffsets(this.file, track);
    if (!offsets) return (first) => sink.packets(first);
    const standIn = (packet: EncodedPacket): EncodedPacket => {
      const { sequenceNumber: index, byteLength } = packet;
      const start = offsets.starts[index];
      if (start === undefined || offsets.sizeOf(index) !== byteLength) throw new ProblemError('damaged-file');
      if (this.blank.byteLength < byteLength) this.blank = new ArrayBuffer(2 * byteLength);
      const data = new Uint8Array(this.blank, 0, byteLength);
      this.starts.set(data, start);
      return packet.clone({ data });
    };
    return async function* (first) {
      // The muxer looks inside a track's first packet.
      yield first;
      for await (const packet of sink.packets(first, undefined, { metadataOnly: true })) {
        if (packet.sequenceNumber !== first.sequenceNumber) yield standIn(packet);
      }
    };
  }

  /** Mediabunny's public targets join what is written into new buffers, where a stand-in could not be told apart. */
  targetFor(output: WritableFile): Target {
    const pieces: (ByteRange | Bytes[])[] = [];
    /** The muxer goes back to fill in each box's size. By position, what it wrote that still waits here. */
    const waiting = new Map<number, Bytes>();
    const patches = new Map<number, Bytes>();
    let [length, written] = [0, 0];
    const isRange = (piece: ByteRange | Bytes[]): piece is ByteRange => typeof piece[0] === 'number';

    const _write = (data: Uint8Array, position: number): void => {
      const [start, last] = [this.starts.get(data), pieces.at(-1)];
      if (start !== undefined) {
        if (last && isRange(last) && last[1] === start) last[1] += data.length;
        else pieces.push([start, start + data.length]);
      } else if (position >= length) {
        // The muxer uses its own small buffers again.
        const bytes = data.slice();
        waiting.set(position, bytes);
        if (last && !isRange(last)) last.push(bytes);
        else pieces.push([bytes]);
      } else if (waiting.get(position)?.length === data.length) waiting.get(position)!.set(data);
      else patches.set(position, data.slice());
      length = Math.max(length, position + data.length);
    };
    const append = (): Promise<void> => {
      written = length;
      waiting.clear();
      return output.appendFrom(
        this.uri,
        pieces.splice(0).map((piece) => (isRange(piece) ? piece : concat(...piece))),
      );
    };
    const _flush = async (): Promise<void> =>
      length - written >= BATCH_BYTES || waiting.size >= BATCH_PARTS ? append() : undefined;
    const _finalize = async (): Promise<void> => {
      await append();
      for (const [position, bytes] of patches) await output.write(position, bytes);
    };
    return Object.assign(new NullTarget(), { _write, _flush, _finalize });
  }
}
