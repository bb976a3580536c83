import { readFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';
import type { Engine } from '@video-stamp/engine/client';
import type { WebSocket } from 'ws';
import type { Launch } from '../browser/process';
import { CliError } from '../messages';
import { ENGINE_DIST } from '../paths';

export type Reply = { body?: string | Buffer; status?: number; headers?: Record<string, string>; onSent?(): void };

/** Answers a request for `path`, which is relative to the host's page, or returns nothing if there is no such thing. */
export type Routes = (path: string, query: URLSearchParams, request: IncomingMessage) => Promise<Reply | undefined>;

/** One way to run the engine in a browser. Its page opens a WebSocket to its own address. */
export type Host = {
  page: string;
  routes?: Routes;
  /** By default, Chromium's. */ launch?: Launch;
  connect(socket: WebSocket, pageUrl: string): Engine;
};

/** The line of a page's script that opens `socket`. */
export const OPEN_SOCKET = "const socket = new WebSocket(location.href.replace('http', 'ws'));";

export function onText(socket: WebSocket, listener: (text: string) => void): void {
  socket.on('message', (data: Buffer) => listener(data.toString()));
}

export function readBuilt(name: string, folder: string = ENGINE_DIST): Promise<string> {
  const path = join(folder, name);
  return readFile(path, 'utf8').catch(() => Promise.reject(new CliError('not-built', { path })));
}
