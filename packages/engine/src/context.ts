export type Bytes = Uint8Array<ArrayBuffer>;

/** From `start` up to, not including, `end`. */
export type ByteRange = [start: number, end: number];

export type ReadableFile = {
  size: number;
  /**
   * The bytes from `start` up to, not including, `end`, which is at most `size`. A host may put them in
   * `room`, which is just as long, and answer with that.
   */
  read(start: number, end: number, room?: Bytes): Promise<Bytes>;
};

export type WritableFile = {
  /** Writes are awaited one at a time. Nearly all append; a few patch bytes that were written before. */
  write(position: number, bytes: Bytes): Promise<void>;
  /** Has the host add bytes, and ranges of another file that the engine never reads: a few megabytes in all. */
  appendFrom(uri: string, pieces: (ByteRange | Bytes)[]): Promise<void>;
  close(): Promise<void>;
};

/** The engine's only way to the outside. Each host has its own. */
export type Io = {
  /** Rejects with `source-missing` if there is no such file. */
  open(uri: string): Promise<ReadableFile>;
  create(uri: string): Promise<WritableFile>;
  /** Removes a file that `create` made, closed or not. */
  remove(uri: string): Promise<void>;
  /** One of the files in `dist/assets/`: a font or a codec fill-in. */
  asset(name: string): Promise<Bytes>;
  /** Decodes a short sound file into its channels with Web Audio, where the host has a page that will. */
  decodeSoundFile?: (file: ArrayBuffer, sampleRate: number) => Promise<Float32Array[]>;
};

/** What one call into the engine works with. */
export type Context = { io: Io; signal: AbortSignal; onProgress(fraction: number): void };
