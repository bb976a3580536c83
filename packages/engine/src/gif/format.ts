import type { Rect, Size } from '@video-stamp/model';

export const BLOCK = { extension: 0x21, image: 0x2c, trailer: 0x3b } as const;
export const LABEL = { control: 0xf9, comment: 0xfe, application: 0xff } as const;
export const LOOP_APPLICATION = 'NETSCAPE2.0';

export const MAX_COLOURS = 256;
export const NO_INDEX = -1;

/** What becomes of a frame's rectangle once it has been shown. */
export const DISPOSAL = { keep: 1, clear: 2, restore: 3 } as const;
export type Disposal = (typeof DISPOSAL)[keyof typeof DISPOSAL];

export type FrameHead = {
  rect: Rect;
  /** Red, green and blue bytes. Frames with no palette of their own share the file's. */
  palette: Uint8Array;
  transparent: number;
  disposal: Disposal;
  delayMs: number;
  interlaced: boolean;
};

/** Its data lies in the file from `start` up to `end`. */
export type ListedFrame = FrameHead & { start: number; end: number };

/** `data` is the LZW code size and the sub-blocks after it, with their terminator. */
export type Frame = ListedFrame & { data: Uint8Array };

/** All of a GIF but its frames' data. */
export type Gif = {
  size: Size;
  palette: Uint8Array;
  /** 0 is for ever. A GIF with none plays once. */
  loopCount?: number;
  frames: ListedFrame[];
  note?: string;
  xmp?: Uint8Array;
};
