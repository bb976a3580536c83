import { describeError, ProblemError, type DevicePaths, type OutputMs, type Size } from '@video-stamp/model';
import { Quality, VideoSample, VideoSampleSource, type VideoEncodingConfig } from 'mediabunny';
import { descriptionOf } from '../audio/decode/decoder';
import { DeviceFault } from '../device/fault';
import { signOfLife, watch } from '../device/watchdog';
import { changePacket, changeRecord, cropSequence } from '../h264/crop';
import { parseSequence } from '../h264/headers';
import { lengthSizeIn } from '../h264/units';
import { avcLevel } from './avcLevel';
import { alignedSize, padder } from './encodePadding';
import type { Colour } from './yuv/colour';
import { toVideoFrame, type YuvPicture } from './yuv/picture';

/** `size` is that of the picture as it is stored. The encoder scales pictures of any other size to it. */
export type EncoderSettings = { size: Size; frameRate: number; bitrate: number; way?: DevicePaths['encoder'] };

export type PictureEncoder = {
  source: VideoSampleSource;
  add(
    picture: YuvPicture,
    span: { start: OutputMs; end: OutputMs },
    options?: VideoEncoderEncodeOptions,
  ): Promise<void>;
  /** Waits for work that depends on the encoder, such as finalizing its output. A stall or an error is its fault. */
  guard: (work: Promise<void>) => Promise<void>;
};

/** Constrained Baseline, which every software encoder has. */
const PLAINEST_PROFILE = 'avc1.42e0';

const encoderFault = (detail: string): DeviceFault => new DeviceFault('encoder', 'encoder-failed', { detail });

/** Mediabunny has no way to give up on a flush, and a phone has only a few encoders. */
function release(source: VideoSampleSource): void {
  const { encoder } = (source as unknown as { _encoder: { encoder: VideoEncoder | null } })._encoder;
  if (encoder?.state === 'configured') encoder.close();
}

export function createEncoder(
  { size, frameRate, bitrate, way = 'default', keyIntervalMs }: EncoderSettings & { keyIntervalMs?: number },
  onPacket?: VideoEncodingConfig['onEncodedPacket'],
): PictureEncoder {
  const coded = way === 'default' ? size : alignedSize(size);
  const pad = padder(size, coded);
  let colour: Colour | undefined;
  let lengthSize = 0;

  // An encoder that crops still reports the size that it was asked for. Only the stream tells.
  function checkAndCrop(sequence: Uint8Array): Uint8Array {
    const { width, height } = parseSequence(sequence).shown;
    if (width !== coded.width || height !== coded.height)
      throw encoderFault(`${width} × ${height} pixels for ${coded.width} × ${coded.height}`);
    return width === size.width && height === size.height ? sequence : cropSequence(sequence, size);
  }

  const source = new VideoSampleSource({
    codec: 'avc',
    quality: new Quality({ bitrate }),
    keyFrameInterval: keyIntervalMs && keyIntervalMs / 1000,
    hardwareAcceleration: way === 'software' ? 'prefer-software' : undefined,
    // Mediabunny picks the profile, since it knows which encoders stall. Its own options for the rest would scale
    // through a canvas and snap timestamps to the frame rate, which Android's encoders must be told.
    onEncoderConfig(config) {
      const profile = way === 'software' ? PLAINEST_PROFILE : config.codec.slice(0, -2);
      Object.assign(config, coded, {
        codec: profile + avcLevel(coded, frameRate, bitrate),
        framerate: frameRate,
        displayWidth: coded.width,
        displayHeight: coded.height,
      });
    },
    onEncodedPacket(packet, metadata) {
      signOfLife('encoder');
      const config = metadata?.decoderConfig;
      if (config) {
        // Encoders pass the samples through, but not all report the colour that they were given.
        config.colorSpace = colour;
        config.codedWidth = config.displayAspectWidth = size.width;
        config.codedHeight = config.displayAspectHeight = size.height;
      }
      if (config?.description) {
        const record = descriptionOf(config);
        lengthSize = lengthSizeIn(record);
        config.description = changeRecord(record, checkAndCrop);
      }
      if (packet.type === 'key') {
        const data = changePacket(packet.data, lengthSize, checkAndCrop);
        Object.assign(packet, { data, byteLength: data.length });
      }
      onPacket?.(packet, metadata);
    },
  });

  async function guard(work: Promise<void>): Promise<void> {
    try {
      await watch('encoder', work);
    } catch (error) {
      release(source);
      throw error instanceof ProblemError ? error : encoderFault(describeError(error));
    }
  }

  return {
    source,
    guard,
    async add(picture, { start, end }, options) {
      colour = picture.colour;
      using sample = new VideoSample(toVideoFrame(pad(picture)), {
        timestamp: start / 1000,
        duration: (end - start) / 1000,
      });
      await guard(source.add(sample, options));
    },
  };
}
