import { test as base, type Page } from '@playwright/test';
import { createHash } from 'node:crypto';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { listenOnLoopback } from '../../packages/cli/src/listen';
import { makeClip } from '../support/fixtures';
import { probe } from '../support/readers';
import { scratch } from '../support/tools';
import { button, choose, expect, exportFile, importFile, openTab } from './support';

type Site = { url: string; folder: string; stop(): void };

/** A copy of the build on a server that the test can change and stop. */
const test = base.extend<{ site: Site }>({
  site: async ({ page }, provide) => {
    const folder = scratch('site');
    cpSync(join(test.info().project.testDir, '../../apps/editor/dist'), folder, { recursive: true });
    const files = sirv(folder, { single: true, dev: true, etag: true });
    const server = createServer((request, response) =>
      request.url.startsWith('/api/') ? response.end('backend') : files(request, response),
    );
    const url = await listenOnLoopback(server, 0);
    const stop = () => server.close().closeAllConnections();
    await page.goto(url);
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
    await provide({ url, folder, stop });
    stop();
  },
});

test.use({ serviceWorkers: 'allow' });

const hash = (text: string, kind: string, as: 'hex' | 'base64') => createHash(kind).update(text).digest(as);

/** Makes the site a new build with a mark in its page. With `whole` false, the server still has the old page. */
function release({ folder }: Site, whole = true) {
  const [page, worker] = [join(folder, 'index.html'), join(folder, 'sw.js')];
  const before = readFileSync(page, 'utf8');
  const after = before.replace('<body>', '<body data-new>');
  const listed = readFileSync(worker, 'utf8')
    .replace(hash(before, 'md5', 'hex'), hash(after, 'md5', 'hex'))
    .replace(hash(before, 'sha256', 'base64'), hash(after, 'sha256', 'base64'));
  writeFileSync(worker, listed);
  if (whole) writeFileSync(page, after);
}

/** Looks for a new build, and gives the state in which its install ends. */
const install = (page: Page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const worker = registration.installing ?? registration.waiting;
    while (worker?.state === 'installing') await new Promise((resolve) => setTimeout(resolve, 50));
    return worker?.state ?? 'redundant';
  });

test('with the server gone, the app starts at any address, and exports with a font and a codec', async ({
  page,
  site,
}) => {
  await page.goto(`${site.url}api/product`);
  await expect(page.locator('body')).toHaveText('backend');
  site.stop();
  await page.context().setOffline(true);
  await page.goto(`${site.url}projects`);
  await openTab(page, 'Home');
  await importFile(page, makeClip({ name: 'clip.mov', audio: 'ac3', created: '2024-03-05T14:07:00+0100' }));
  await openTab(page, 'Font');
  await choose(page, 'Serif');
  expect(probe(await exportFile(page)).audio.codec_name).toBe('aac');
  await expect(page.goto(`${site.url}api/product`)).rejects.toThrow('net::');
});

test('a new build takes over at the next start', async ({ page, site }) => {
  release(site);
  await page.reload();
  await expect(page.locator('body[data-new]')).toBeAttached();
  await expect(button(page, 'Timestamp')).toBeVisible();
});

test('a new build waits for someone who is at work, and a half-deployed one is refused', async ({ page, site }) => {
  // As voice control does it, with no pointer and no key.
  await page.getByRole('tab', { name: 'Settings' }).dispatchEvent('click');
  release(site, false);
  expect(await install(page)).toBe('redundant');
  release(site);
  expect(await install(page)).toBe('installed');
  await page.waitForTimeout(1000);
  await expect(page.locator('body[data-new]')).not.toBeAttached();
  await page.reload();
  await expect(page.locator('body[data-new]')).toBeAttached();
});
