import { ProblemError } from '@video-stamp/model';
import { EncodedPacketSink, NullTarget, type EncodedPacket, type InputTrack, type Target } from 'mediabunny';
import type { ByteRange, Bytes, ReadableFile, WritableFile } from '../context';
import { readSampleOffsets } from './sampleOffsets';

/** Packets from `first` on, in the order in which they are stored, to be handed to a muxer and to nothing else. */
export type PacketsFrom = (first: EncodedPacket) => AsyncIterable<EncodedPacket>;

/** A phone copies on its JavaScript thread, which this keeps free enough to hear Cancel. */
const BATCH_BYTES = 16 * 1024 * 1024;

type Step = { position: number; length: number } & ({ ranges: ByteRange[] } | { parts: Bytes[] });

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
    const steps: Step[] = [];
    let waiting = 0;
    const writeAll = async (): Promise<void> => {
      waiting = 0;
      for (const step of steps.splice(0)) {
        if ('ranges' in step) await output.appendFrom(this.uri, step.ranges);
        else await output.write(step.position, new Uint8Array(await new Blob(step.parts).arrayBuffer()));
      }
    };
    const _write = (data: Uint8Array, position: number): void => {
      const start = this.starts.get(data);
      const last = steps.at(-1);
      const goesOn = last && last.position + last.length === position && 'ranges' in last === (start !== undefined);
      const step = goesOn ? last : { position, length: 0, ...(start === undefined ? { parts: [] } : { ranges: [] }) };
      if (!goesOn) steps.push(step);
      step.length += data.length;
      waiting += data.length;
      // The muxer uses its own small buffers again.
      if ('parts' in step) step.parts.push(data.slice());
      else addRange(step.ranges, start!, data.length);
    };
    const _flush = async (): Promise<void> => (waiting >= BATCH_BYTES ? writeAll() : undefined);
    return Object.assign(new NullTarget(), { _write, _flush, _finalize: writeAll });
  }
}

function addRange(ranges: ByteRange[], start: number, length: number): void {
  const last = ranges.at(-1);
  if (last?.[1] === start) last[1] += length;
  else ranges.push([start, start + length]);
}
