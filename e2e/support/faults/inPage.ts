// Breaks one codec, in the page and in its worker. `FAULT` is put in when this is bundled.
import { runInWorkersToo } from '../../../packages/cli/src/hosts/phones/workers';
import { SILENT_PACKETS } from '../../../packages/engine/src/audio/decode/adts';
import type { Fault } from './index';

declare const FAULT: Fault;
const { kind, where = 'hardware', fromSecond = 0 } = FAULT;

const never = () => new Promise<never>(() => {});

function strikes({ hardwareAcceleration, width = 0, height = 0 }) {
  if (where === 'above720p') return Math.min(width, height) > 720;
  return where === 'always' || hardwareAcceleration !== 'prefer-software';
}

function repaint(frame: VideoFrame, paint: (context: OffscreenCanvasRenderingContext2D) => void) {
  const canvas = new OffscreenCanvas(frame.displayWidth, frame.displayHeight);
  paint(canvas.getContext('2d', { alpha: false })!);
  return new VideoFrame(canvas, { timestamp: frame.timestamp, duration: frame.duration! });
}

class FaultyEncoder extends VideoEncoder {
  private struck = false;
  private held: VideoFrame | undefined;

  static async isConfigSupported(config) {
    return kind === 'refusal' && strikes(config) ? { supported: false, config } : super.isConfigSupported(config);
  }

  configure(config) {
    this.struck = strikes(config);
    super.configure(config);
  }

  get encodeQueueSize() {
    return this.struck && kind === 'stall' ? 99 : super.encodeQueueSize;
  }

  encode(frame: VideoFrame, options) {
    if (!this.struck || frame.timestamp < fromSecond * 1e6) return super.encode(frame, options);
    if (kind === 'stall') return;
    if (kind === 'error') throw new DOMException('The encoder is gone', 'EncodingError');
    const paint = {
      black: () => {},
      grey: (context) => ((context.fillStyle = '#808080'), context.fillRect(0, 0, 9999, 9999)),
      colourless: (context) => ((context.filter = 'grayscale(1)'), context.drawImage(frame, 0, 0)),
      frozen: (context) => context.drawImage((this.held ??= frame.clone()), 0, 0),
      shifted: (context) => (context.drawImage(frame, 0, 0), context.drawImage(frame, 0, 8)),
    }[kind];
    const spoilt = paint ? repaint(frame, paint) : frame.clone();
    super.encode(spoilt, options);
    spoilt.close();
  }

  flush() {
    return this.struck && kind === 'flushStall' ? never() : super.flush();
  }
}

class StallingDecoder extends VideoDecoder {
  private struck = false;

  configure(config) {
    this.struck = strikes(config);
    super.configure(config);
  }

  decode(chunk) {
    if (!this.struck) super.decode(chunk);
  }

  flush() {
    return this.struck ? never() : super.flush();
  }
}

class FailingDecoder extends VideoDecoder {
  constructor(private init: VideoDecoderInit) {
    super(init);
  }

  configure(config) {
    super.configure(config);
    if (!strikes(config)) return;
    this.decode = () => this.init.error(new DOMException('No decoder is free', 'OperationError'));
  }
}

/** Claims AAC at 48 kHz, and gives packets of silence. */
class SilentEncoder extends EventTarget {
  static isConfigSupported = async (config) => ({ supported: true, config });
  state = 'configured';
  encodeQueueSize = 0;
  private config;
  private taken = 0;
  private given = 0;

  constructor(private init: AudioEncoderInit) {
    super();
  }

  configure(config) {
    this.config = { ...config, description: Uint8Array.of(0x11, 0x80 | (config.numberOfChannels << 3)) };
  }

  encode({ numberOfFrames }) {
    for (this.taken += numberOfFrames; this.given < this.taken; this.given += 1024) {
      const timing = { timestamp: this.given / 0.048, duration: 1024 / 0.048 };
      const data = SILENT_PACKETS[this.config.numberOfChannels]!;
      this.init.output(new EncodedAudioChunk({ type: 'key', data, ...timing }), { decoderConfig: this.config });
    }
  }

  async flush() {}
  close() {}
}

class BlackDecoder extends VideoDecoder {
  private readonly fault;

  constructor({ output, error }: VideoDecoderInit) {
    const fault = { struck: false };
    const blacken = (frame) => (output(repaint(frame, () => {})), frame.close());
    super({ error, output: (frame) => (fault.struck ? blacken(frame) : output(frame)) });
    this.fault = fault;
  }

  configure(config) {
    this.fault.struck = strikes(config);
    super.configure(config);
  }
}

function greyPlanes() {
  const { copyTo } = VideoFrame.prototype;
  VideoFrame.prototype.copyTo = async function (target, options) {
    const layout = await copyTo.call(this, target, options);
    new Uint8Array(ArrayBuffer.isView(target) ? target.buffer : target).fill(128);
    return layout;
  };
}

/** Copies 4:2:0 planes with padded rows. Frames cannot be drawn, so a right file proves that the planes were read. */
function paddedPlanes() {
  const { copyTo, allocationSize } = VideoFrame.prototype;
  function padded({ visibleRect: { width, height } }) {
    const stride = 128 * Math.ceil((width + 1) / 128);
    return { layout: [0, 1, 2].map((plane) => ({ offset: plane * stride * (height + 8), stride })) };
  }
  VideoFrame.prototype.allocationSize = function () {
    return allocationSize.call(this, padded(this));
  };
  VideoFrame.prototype.copyTo = function (target) {
    return copyTo.call(this, target, padded(this));
  };
  skipDrawing(['drawImage'], (_, source) => source instanceof VideoFrame);
}

function skipDrawing(methods: string[], skips) {
  const { prototype } = OffscreenCanvasRenderingContext2D;
  for (const name of methods) {
    const draw = prototype[name];
    prototype[name] = function (...args) {
      if (!skips(this.canvas, args[0])) draw.apply(this, args);
    };
  }
}

class SilentDecoder extends AudioDecoder {
  constructor({ output, error }: AudioDecoderInit) {
    function silence(sound: AudioData) {
      const { sampleRate, numberOfFrames, numberOfChannels, timestamp } = sound;
      const data = new Float32Array(numberOfFrames * numberOfChannels);
      sound.close();
      output(new AudioData({ format: 'f32-planar', sampleRate, numberOfFrames, numberOfChannels, timestamp, data }));
    }
    super({ error, output: silence });
  }
}

/** A worker that the engine's worker starts fails to load its script. */
class DeadThread extends Worker {
  constructor() {
    const url = URL.createObjectURL(new Blob([]));
    URL.revokeObjectURL(url);
    super(url);
  }
}

if (kind === 'greyPlanes') greyPlanes();
else if (kind === 'deadThread') Object.assign(self, typeof document === 'undefined' && { Worker: DeadThread });
else if (kind === 'paddedPlanes') paddedPlanes();
else if (kind === 'deadCanvas')
  skipDrawing(['drawImage', 'fillRect', 'putImageData'], ({ width, height }) => width * height > 500_000);
else if (kind === 'emptyBitmap') skipDrawing(['drawImage'], (_, source) => source instanceof ImageBitmap);
else if (kind === 'silentDecoder') Object.assign(self, { AudioDecoder: SilentDecoder });
else if (kind === 'silence') Object.assign(self, { AudioEncoder: SilentEncoder });
else if (kind === 'decoderStall') Object.assign(self, { VideoDecoder: StallingDecoder });
else if (kind === 'decoderError') Object.assign(self, { VideoDecoder: FailingDecoder });
else if (kind === 'blackDecoder') Object.assign(self, { VideoDecoder: BlackDecoder });
else Object.assign(self, { VideoEncoder: FaultyEncoder });
if (typeof document !== 'undefined') runInWorkersToo();
