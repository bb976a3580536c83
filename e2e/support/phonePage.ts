import { chromium, type Browser, type Page, type Worker } from '@playwright/test';
import { afterAll, beforeAll } from 'vitest';
import { findBrowser } from '../../packages/cli/src/browser/findBrowser';
import { serveHost, type HostServer } from '../../packages/cli/src/hosts/server';
import { HOSTS, type HostName } from '../../packages/cli/src/hosts/table';

/** A host's page and its worker, for a test that runs its own code in them. */
export function usePhonePage(host: HostName) {
  const scopes = {} as { page: Page; worker: Worker };
  let browser: Browser;
  let server: HostServer;
  beforeAll(async () => {
    browser = await chromium.launch({ executablePath: findBrowser() });
    server = await serveHost(await HOSTS[host]());
    const page = await browser.newPage();
    const ready = server.connected.then((socket) => new Promise((resolve) => socket.once('message', resolve)));
    const [worker] = await Promise.all([page.waitForEvent('worker'), page.goto(server.pageUrl), ready]);
    Object.assign(scopes, { page, worker });
  });
  afterAll(async () => {
    await browser.close();
    server.close();
  });
  return scopes;
}
