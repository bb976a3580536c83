import type { EditSpec } from '../edit/types';
import type { Language } from '../language';
import type { SourceFile } from '../media';
import type { Notice } from '../problem';
import type { Slideshow } from '../slideshow/settings';
import type { CaptureTime } from '../time/capture';
import type { DevicePaths } from './selfTest';

export const RESOLUTIONS = ['original', '1080p', '720p'] as const;
export type Resolution = (typeof RESOLUTIONS)[number];

export const QUALITIES = ['low', 'medium', 'high'] as const;
export type Quality = (typeof QUALITIES)[number];

export type ExportOptions = Readonly<{ resolution: Resolution; quality: Quality; keepLocation: boolean }>;
export const DEFAULT_EXPORT: ExportOptions = { resolution: 'original', quality: 'high', keepLocation: false };

export const OUTPUT_TYPES = { mp4: 'video/mp4', jpg: 'image/jpeg', png: 'image/png', gif: 'image/gif' } as const;
/** Also the file's extension. */
export type OutputFormat = keyof typeof OUTPUT_TYPES;

/** `capture` is the time that was read at import. Left out, the engine reads it from the file. */
export type JobSource = SourceFile & { capture?: CaptureTime | null };

/** A file's place in its batch, counted from 1. */
export type Counter = Readonly<{ number: number; total: number }>;

export type RenderJob = Readonly<{
  sources: readonly [JobSource, ...JobSource[]];
  output: { uri: string; format: OutputFormat };
  edit: EditSpec;
  /** Makes one video of all the sources. Of the edit, only the clock and the overlays then apply. */
  slideshow?: Slideshow;
  export: ExportOptions;
  /** Of the words in stamps. Left out, they are English. */
  language?: Language;
  /** For a stamp's counter line, which a job without one leaves out. A slideshow counts its own slides. */
  counter?: Counter;
  /** Whether a file's modified time may be stamped. The app shows its warning before export, so it allows this. */
  allowModified: boolean;
  /** `choosePaths` of this device's self-test. Left out, the export finds a way by itself, which can take longer. */
  paths?: DevicePaths;
  /** The user's consent, asked for when a render fails with `needs-lower-resolution`. */
  allowLowerResolution?: boolean;
}>;

export type RenderResult = { outputUri: string; bytes: number; notices: Notice[] };
