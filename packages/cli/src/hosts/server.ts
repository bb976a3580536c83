import { randomBytes } from 'node:crypto';
import { createServer, type IncomingMessage } from 'node:http';
import { toProblem } from '@video-stamp/model';
import { WebSocketServer, type WebSocket } from 'ws';
import { listenOnLoopback } from '../listen';
import type { Host, Reply } from './host';

export type HostServer = { pageUrl: string; connected: Promise<WebSocket>; close(): void };

const NOT_FOUND: Reply = { status: 404 };

/** Serves a host on loopback, under a path that other programs and web pages cannot guess. */
export async function serveHost({ page, routes }: Host): Promise<HostServer> {
  const root = `/${randomBytes(24).toString('hex')}/`;

  async function answer(request: IncomingMessage): Promise<Reply> {
    if (!request.url?.startsWith(root)) return NOT_FOUND;
    const [path = '', query] = request.url.slice(root.length).split('?');
    if (path === '') return { body: page, headers: { 'content-type': 'text/html; charset=utf-8' } };
    return (await routes?.(path, new URLSearchParams(query), request)) ?? NOT_FOUND;
  }

  const server = createServer((request, response) => {
    void answer(request)
      .catch((error: unknown): Reply => ({ status: 500, body: JSON.stringify(toProblem(error)) }))
      .then(({ body = '', status = 200, headers, onSent }) => {
        const common = { 'cache-control': 'no-store', 'content-length': Buffer.byteLength(body) };
        response
          .writeHead(status, { 'content-type': 'application/octet-stream', ...common, ...headers })
          .end(body, onSent);
      });
  });
  // A write that met a connection just as it was closed for being idle would fail.
  server.keepAliveTimeout = 0;

  const sockets = new WebSocketServer({ server, path: root });
  const connected = new Promise<WebSocket>((resolve) => {
    // `close` follows every error, and is what the hosts act on.
    sockets.once('connection', (socket) => resolve(socket.on('error', () => undefined)));
  });

  function close(): void {
    sockets.clients.forEach((socket) => socket.terminate());
    server.close().closeAllConnections();
  }

  return { pageUrl: new URL(root, await listenOnLoopback(server, 0)).href, connected, close };
}
