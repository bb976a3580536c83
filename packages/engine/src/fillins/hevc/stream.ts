import { HEVCDecoder, type HEVCFrame } from '@hevcjs/core';
import createModule from 'hevcjs-wasm/hevc-decode.js';
import wasm from 'hevcjs-wasm/hevc-decode.wasm';
import { annexB } from './annexB';

type Timing = { timestamp: number; duration: number };

/** Packed planes, as a `VideoFrame` takes them. */
export type HevcPicture = Timing & {
  data: Uint8Array | Uint16Array;
  format: 'I420' | 'I420P10';
  codedWidth: number;
  codedHeight: number;
};

let compiled: Promise<WebAssembly.Module> | undefined;

async function createDecoder(): Promise<HEVCDecoder> {
  const module = await (compiled ??= WebAssembly.compile(wasm));
  const instantiateWasm = (imports: WebAssembly.Imports, done: (instance: WebAssembly.Instance) => void): void =>
    done(new WebAssembly.Instance(module, imports));
  // The library would fetch its WebAssembly unless it finds this global.
  Object.assign(self, { HEVCDecoderModule: () => createModule({ instantiateWasm, printErr: () => {} }) });
  return HEVCDecoder.create();
}

/** Decodes HEVC in WebAssembly. Packets go in in decoding order, and pictures come out in the order they are shown. */
export class HevcStream {
  private readonly timings: Timing[] = [];

  private constructor(
    private readonly decoder: HEVCDecoder,
    private readonly toAnnexB: (packet: Uint8Array) => Uint8Array,
  ) {}

  static async open(description: AllowSharedBufferSource | undefined): Promise<HevcStream> {
    return new HevcStream(await createDecoder(), annexB(description));
  }

  decode(packet: Uint8Array, timing: Timing): HevcPicture[] {
    this.timings.push(timing);
    this.timings.sort((a, b) => a.timestamp - b.timestamp);
    this.decoder.feed(this.toAnnexB(packet));
    return this.decoder.drain().map((frame) => this.toPicture(frame));
  }

  flush(): HevcPicture[] {
    return this.decoder.flush().map((frame) => this.toPicture(frame));
  }

  close(): void {
    this.decoder.destroy();
  }

  private toPicture({ y, cb, cr, width, height, bitDepth }: HEVCFrame): HevcPicture {
    const timing = this.timings.shift();
    if (!timing) throw new Error('The HEVC decoder gave more pictures than it was given');
    const data = new (bitDepth > 8 ? Uint16Array : Uint8Array)(y.length + cb.length + cr.length);
    data.set(y);
    data.set(cb, y.length);
    data.set(cr, y.length + cb.length);
    return { ...timing, data, format: bitDepth > 8 ? 'I420P10' : 'I420', codedWidth: width, codedHeight: height };
  }
}
