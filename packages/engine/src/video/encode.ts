import { describeError, ProblemError, type OutputMs, type Size } from '@video-stamp/model';
import { Quality, VideoSample, VideoSampleSource, type VideoEncodingConfig } from 'mediabunny';
import { avcLevel } from './avcLevel';
import type { Colour } from './yuv/colour';
import { toVideoFrame, type YuvPicture } from './yuv/picture';

/** `size` is that of the picture as it is stored. The encoder scales pictures of any other size to it. */
export type EncoderSettings = { size: Size; frameRate: number; bitrate: number };

export type PictureEncoder = {
  source: VideoSampleSource;
  add(
    picture: YuvPicture,
    span: { start: OutputMs; end: OutputMs },
    options?: VideoEncoderEncodeOptions,
  ): Promise<void>;
};

export function createEncoder(
  { size, frameRate, bitrate }: EncoderSettings,
  onPacket?: VideoEncodingConfig['onEncodedPacket'],
): PictureEncoder {
  let colour: Colour | undefined;
  const source = new VideoSampleSource({
    codec: 'avc',
    quality: new Quality({ bitrate }),
    // Mediabunny picks the profile, since it knows which encoders stall. Its own options for the rest would scale
    // through a canvas and snap timestamps to the frame rate, which Android's encoders must be told.
    onEncoderConfig(config) {
      const codec = config.codec.slice(0, -2) + avcLevel(size, frameRate, bitrate);
      Object.assign(config, size, {
        codec,
        framerate: frameRate,
        displayWidth: size.width,
        displayHeight: size.height,
      });
    },
    // Encoders pass the samples through, but not all report the colour that they were given.
    onEncodedPacket(packet, metadata) {
      if (metadata?.decoderConfig) metadata.decoderConfig.colorSpace = colour;
      onPacket?.(packet, metadata);
    },
  });
  return {
    source,
    async add(picture, { start, end }, options) {
      colour = picture.colour;
      using sample = new VideoSample(toVideoFrame(picture), {
        timestamp: start / 1000,
        duration: (end - start) / 1000,
      });
      try {
        await source.add(sample, options);
      } catch (error) {
        throw error instanceof ProblemError
          ? error
          : new ProblemError('encoder-failed', { detail: describeError(error) });
      }
    },
  };
}
