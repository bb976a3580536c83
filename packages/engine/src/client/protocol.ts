import type { Batch } from './hostFiles';
import type { PeerMessage } from './peer';

/** Where a worker finds its files. */
export type WorkerFiles =
  /** URIs are relative paths in the origin's private file system. `assetsUrl` is the folder `dist/assets/`. */
  | { kind: 'opfs'; assetsUrl: string }
  /** URIs are whatever the server at `baseUrl` takes them for. */
  | { kind: 'http'; baseUrl: string };

/** The first message that a worker gets. */
export type StartMessage = { type: 'start'; files: WorkerFiles | { kind: 'bridge' } };

/** What the phone's page says: `ready` once its worker runs, `stopped` if it cannot, `hidden` when it leaves the screen. */
export type PageMessage = PeerMessage | { type: 'ready' } | { type: 'stopped' } | { type: 'hidden' };

/** The longest base64 text in one message, and the bytes that it holds. */
export const CHUNK_CHARS = 1024 * 1024;
export const CHUNK_BYTES = (CHUNK_CHARS / 4) * 3;

/** What the phone's page asks of the app. */
export type FileCalls = {
  size: { request: { uri: string }; result: number | null };
  read: { request: { uri: string; position: number; length: number }; result: { base64: string } };
  create: { request: { uri: string }; result: void };
  append: { request: { uri: string; base64: string }; result: void };
  appendFrom: { request: { uri: string; source: string } & Batch; result: void };
  patch: { request: { uri: string; position: number; base64: string }; result: void };
  remove: { request: { uri: string }; result: void };
  /** One chunk of the asset's base64 text, and how many it has. */
  asset: { request: { name: string; chunk: number }; result: { base64: string; chunks: number } };
};

/** What the worker asks of the phone's page, on the port that came with its start. The reply is null on failure. */
export type SoundFileRequest = { file: ArrayBuffer; sampleRate: number };
export type SoundFileReply = Float32Array<ArrayBuffer>[] | null;
