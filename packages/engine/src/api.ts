import type { MediaInfo, RenderJob, RenderResult, Size, SourceFile, SourceMs, StampStyle } from '@video-stamp/model';

/** An image that an `<Image>` can show. Its size is in pixels. */
export type Picture = Size & { uri: string };

/** The upright picture at `atMs`, scaled down to fit in `within`. */
export type FrameRequest = { uri: string; atMs: SourceMs; within: Size };

/** A stamp as it is drawn on a frame of `frame` pixels. */
export type SpriteRequest = { text: string; style: StampStyle; frame: Size };

/** The picture reaches `bleed` pixels past the overlay's box on every side, to hold its shadow. */
export type Sprite = Picture & { bleed: number };

/** Everything the engine does. Requests and results are plain JSON, since a phone's bridge carries only strings. */
export type EngineCalls = {
  inspect: { request: SourceFile; result: MediaInfo };
  frame: { request: FrameRequest; result: Picture };
  sprite: { request: SpriteRequest; result: Sprite };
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
