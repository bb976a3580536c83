import { connectWorker, createLoans, type WorkerLike } from '@video-stamp/engine/client';
import type { WebSocket } from 'ws';
import { disk } from '../files/disk';
import { fileRoutes } from './fileRoutes';
import { onText, OPEN_SOCKET, readBuilt, type Host } from './host';

const RELAY_PAGE = `<!doctype html>
<script>
  ${OPEN_SOCKET}
  const worker = new Worker('worker.js');
  socket.onmessage = ({ data }) => worker.postMessage(data);
  worker.onmessage = ({ data }) => socket.send(data);
  worker.onerror = () => (socket.readyState ? socket.close() : (socket.onopen = () => socket.close()));
</script>`;

const relayedWorker = (socket: WebSocket): WorkerLike => ({
  postMessage: (message) => socket.send(message),
  addEventListener(type: 'message' | 'error', listener: (event: { data: string }) => void) {
    if (type === 'message') onText(socket, (data) => listener({ data }));
    else socket.on('close', listener);
  },
});

/** The worker that the web app runs, with its files on our server. */
export async function workerHost(): Promise<Host> {
  const script = { body: await readBuilt('worker.js'), headers: { 'content-type': 'text/javascript; charset=utf-8' } };
  const loans = createLoans(disk.remove);
  const files = fileRoutes(loans);
  return {
    page: RELAY_PAGE,
    routes: async (path, ...rest) => (path === 'worker.js' ? script : files(path, ...rest)),
    connect: (socket, baseUrl) =>
      loans.lendTo(connectWorker(relayedWorker(socket), { kind: 'http', baseUrl }, () => socket.terminate())),
  };
}
