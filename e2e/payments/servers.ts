import { expect, onTestFinished } from 'vitest';
import { createBackend, createServer, type BackendSettings } from '../../apps/payments/src';
import { listenOnLoopback } from '../../packages/cli/src/listen';
import { workspace } from '../cli/command';
import { client } from './client';
import type { Store } from './stores';

/** A backend in this process, until the test ends. */
export async function startBackend(store: Store, settings: Partial<BackendSettings> = {}) {
  const log: string[] = [];
  const backend = await createBackend({
    database: store.location,
    rateLimit: 0,
    log: { level: 'info', stream: { write: (line) => void log.push(line) } },
    ...settings,
  });
  const server = createServer(backend.handle);
  onTestFinished(async () => {
    server.close().closeAllConnections();
    await backend.close();
  });
  return { ...client(await listenOnLoopback(server, 0)), log };
}

/** `video-stamp payments`, until the test ends. */
export async function startCommand(...flags: string[]) {
  const { child, printed, done } = workspace().start(['payments', '--port', '0', ...flags]);
  const kill = () => (child.kill('SIGKILL'), done);
  onTestFinished(async () => void (await kill()));
  await expect.poll(() => printed.stdout + printed.stderr, { timeout: 60_000 }).not.toBe('');
  expect(printed.stderr).toBe('');
  return { ...client(/https?:\S+\//.exec(printed.stdout)[0]), printed, kill };
}
