import type { BrowserContext, Page } from '@playwright/test';
import { chromium, test as base } from '@playwright/test';
import { makeClip, makePhoto } from '../support/fixtures';
import { scratch } from '../support/tools';
import { button, openTab, storedFiles } from './support';

export const photoAt = (time: string, name = 'photo.jpg', picture = 'color=c=navy') =>
  makePhoto({ name, picture, tags: { DateTimeOriginal: `2024:03:05 ${time}`, OffsetTimeOriginal: '+09:00' } });

/** Quick to make but long to export, since a running clock needs a frame for every second. */
export const longClip = (seconds = 7200) =>
  makeClip({ picture: 'color=c=navy', seconds, fps: '1/30', audio: null, created: '2024-03-05T14:07:00+0100' });

export const filesLike = async (page: Page, pattern: RegExp) =>
  (await storedFiles(page)).filter((path) => pattern.test(path));

export async function loseFiles(page: Page, pattern: RegExp) {
  await page.evaluate(
    async (paths) => {
      for (const parts of paths.map((path) => path.split('/'))) {
        let folder = await navigator.storage.getDirectory();
        for (const part of parts.slice(0, -1)) folder = await folder.getDirectoryHandle(part);
        await folder.removeEntry(parts.at(-1));
      }
    },
    await filesLike(page, pattern),
  );
}

/** From an editor to the Projects tab. */
export async function toProjects(page: Page) {
  await button(page, 'Back').click();
  await openTab(page, 'Projects');
}

export const openFirst = (page: Page) =>
  page.getByRole('listitem').first().getByRole('button', { name: /^Open/ }).click();

/** Leaves the origin so many bytes more than it uses now. */
export async function leaveFree(page: Page, bytes: number) {
  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  const { usage } = await session.send('Storage.getUsageAndQuota', { origin });
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + bytes });
  return () => session.send('Storage.overrideQuotaForOrigin', { origin });
}

type Device = { start(path?: string): Promise<Page>; kill(): Promise<void>; pid(): number };

/** A browser of the test's own, with its data on disk. `kill` gives all its processes SIGKILL. */
export const test = base.extend<{ device: Device }>({
  device: async ({ launchOptions, baseURL, viewport }, provide) => {
    const profile = scratch('profile');
    let context: BrowserContext;
    let pid: number;
    await provide({
      async start(path = '/') {
        context = await chromium.launchPersistentContext(profile, { ...launchOptions, baseURL, viewport });
        const [page] = context.pages();
        await page.goto(path);
        const session = await context.browser().newBrowserCDPSession();
        const { processInfo } = await session.send('SystemInfo.getProcessInfo');
        pid = processInfo.find(({ type }) => type === 'browser').id;
        return page;
      },
      pid: () => pid,
      async kill() {
        const closed = context.waitForEvent('close');
        // Playwright starts the browser as the leader of its own process group.
        process.kill(-pid, 'SIGKILL');
        await closed;
      },
    });
    await context.close();
  },
});
