import type { Size } from './geometry/shapes';
import type { CaptureTime } from './time/capture';

export type MediaKind = 'video' | 'image' | 'gif';

/** A file as it was handed to us. `name` and the times belong to the original, never to a picker's copy. */
export type SourceFile = { uri: string; name: string; modifiedMs?: number; libraryMs?: number };

/** Degrees north and east, and metres above the sea. */
export type Location = { latitude: number; longitude: number; altitude?: number };

/** `width` and `height` are those of the upright picture, in square pixels. */
type Facts = Size & {
  bytes: number;
  capture: CaptureTime | null;
  hasLocation: boolean;
  /** A stored project may have `hasLocation` without this. Inspecting its file again gives it. */
  location?: Location;
};

export type ImageInfo = Facts & {
  kind: 'image';
  codec: string;
  mayBeTransparent: boolean;
  /** As a PNG stores them, before compression. */
  bitsPerPixel?: number;
  /** How much of a JPEG or HEIF file is pictures, and not metadata or a motion clip. */
  codedBytes?: number;
  /** The mean step of a JPEG's luma quantisation table: 6 at libjpeg's quality 95, 29 at 75. */
  lumaStep?: number;
  /** The size of a JPEG's coded picture, if an export can carry that over. */
  reusableBytes?: number;
};
export type VideoInfo = Facts & {
  kind: 'video';
  codec: string;
  durationMs: number;
  frameRate: number;
  /** Set if the clip is mirrored or has cuts, which many players ignore. */
  playersDiffer?: true;
  /** A stored project may lack `bitrate`. */
  audio: { codec: string; channels: number; bitrate?: number } | null;
};
export type GifInfo = Facts & {
  kind: 'gif';
  codec: 'gif';
  /** One for each frame, as the file has them. Some may be 0. */
  delaysMs: number[];
  durationMs: number;
};
export type MediaInfo = ImageInfo | VideoInfo | GifInfo;

/** A file that is used for its sound alone. */
export type SoundInfo = { codec: string; durationMs: number };
