import { setTimeout as sleep } from 'node:timers/promises';
import { toEngine, type Engine } from '@video-stamp/engine/client';
import { ProblemError } from '@video-stamp/model';
import { launchBrowser } from '../browser/launch';
import type { Browser } from '../browser/process';
import type { Host } from './host';
import { serveHost } from './server';
import { DEFAULT_HOST, HOSTS, type HostName } from './table';

export type EngineOptions = {
  /** A test can bring its own. */
  host?: HostName | (() => Promise<Host>);
  /** An IANA name. By default, this machine's. */
  timeZone?: string;
};

export type RunningEngine = {
  /** Its URIs are absolute paths. */
  engine: Engine;
  /** The browser's process, which leads the group of all its others. */
  pid: number | undefined;
  isRunning(): boolean;
  close(): void;
};

const START_TIMEOUT_MS = 60_000;

async function startTimeout(): Promise<never> {
  await sleep(START_TIMEOUT_MS, undefined, { ref: false });
  throw new ProblemError('engine-stopped');
}

export async function startEngine({
  host: chosen = DEFAULT_HOST,
  timeZone,
}: EngineOptions = {}): Promise<RunningEngine> {
  const host = await (typeof chosen === 'string' ? HOSTS[chosen] : chosen)();
  const server = await serveHost(host);
  let browser: Browser | undefined;
  let running = true;

  function close(): void {
    running = false;
    browser?.close();
    server.close();
  }

  try {
    browser = (host.launch ?? launchBrowser)(server.pageUrl, timeZone);
    const socket = await Promise.race([server.connected, browser.ended, startTimeout()]);
    // The socket closes when the page crashes, which the browser itself survives.
    socket.on('close', close);
    browser.ended.catch(close);
    const connected = host.connect(socket, server.pageUrl);
    const engine = toEngine((method, ...rest) =>
      running ? connected[method](...rest) : Promise.reject(new ProblemError('engine-stopped')),
    );
    return { engine, pid: browser.pid, isRunning: () => running, close };
  } catch (error) {
    close();
    throw error;
  }
}
