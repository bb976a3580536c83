import type {
  Anchor,
  Design,
  EditSpec,
  MarkLayer,
  MediaInfo,
  Rect,
  RenderJob,
  RenderResult,
  SelfTestReport,
  Size,
  SoundInfo,
  SlideLook,
  SourceFile,
  SourceMs,
  Span,
  StampStyle,
} from '@video-stamp/model';

/** An image that an `<Image>` can show. Its size is in pixels. */
export type Picture = Size & { uri: string };

/**
 * The upright picture at `atMs`, scaled down to fit in `within`. With `edit`, it is the picture as the overlays' sprites
 * will find it: all else that the edit does to it is done.
 */
export type FrameRequest = {
  uri: string;
  atMs: SourceMs;
  /** For a clip, a key frame up to this much earlier will do, which spares decoding the frames after it. */
  slackMs?: number;
  /** For a GIF, in place of `atMs`, since its frames may have no length. Counted from 0. */
  frameIndex?: number;
  within: Size;
  edit?: EditSpec;
  /** Shows a photo as a slide, on its letterbox. */
  slide?: SlideLook;
};

/** Asks when the frame of a clip that is shown at `atMs` starts and ends. */
export type FrameSpanRequest = { uri: string; atMs: SourceMs };

/** A stamp as it is drawn on a frame of `frame` pixels. `lines` go under the time, flush with the side of `anchor`. */
export type SpriteRequest = {
  text: string;
  lines?: readonly string[];
  anchor?: Anchor;
  style: StampStyle;
  frame: Size;
};

/** The picture reaches `bleed` pixels past the overlay's box on every side, to hold its shadow. */
export type Sprite = Picture & { bleed: number };

/** A watermark, text or sticker on a frame of `frame` pixels. */
export type MarkRequest = { layer: MarkLayer; frame: Size };

/**
 * `tile` is one mark, not turned, and `size` what it measures on the frame. `grid` is there if the layer is one, and
 * covers the frame. Both are opaque: whoever shows them applies the layer's opacity.
 */
export type MarkSprites = { tile: Picture; size: Size; grid?: Picture };

/** A design by itself, as large as fits in `within`. */
export type DesignRequest = { design: Design; within: Size };

/** `extent` is the part of the design's canvas that the picture shows. */
export type DesignPicture = Picture & { extent: Rect };

/** Everything the engine does. Requests and results are plain JSON, since a phone's bridge carries only strings. */
export type EngineCalls = {
  inspect: { request: SourceFile; result: MediaInfo };
  inspectSound: { request: { uri: string }; result: SoundInfo };
  frame: { request: FrameRequest; result: Picture };
  frameSpan: { request: FrameSpanRequest; result: Span };
  sprite: { request: SpriteRequest; result: Sprite };
  mark: { request: MarkRequest; result: MarkSprites };
  design: { request: DesignRequest; result: DesignPicture };
  /** Of any file's bytes, in lower-case hexadecimal. */
  sha256: { request: { uri: string }; result: string };
  /** Of the browser or WebView that runs the engine. It answers at once, and tells when a self-test is out of date. */
  userAgent: { request: Record<string, never>; result: string };
  /** Takes about a second, or longer where an encoder stalls. What fails is in the report, and is no rejection. */
  selfTest: { request: Record<string, never>; result: SelfTestReport };
  render: { request: RenderJob; result: RenderResult };
};

export type CallOptions = { signal?: AbortSignal; onProgress?(fraction: number): void };

/** A call rejects with a `ProblemError`, whose code is `cancelled` after an abort. A failed render leaves no file. */
export type Engine = {
  [Name in keyof EngineCalls]: (
    request: EngineCalls[Name]['request'],
    options?: CallOptions,
  ) => Promise<EngineCalls[Name]['result']>;
};
