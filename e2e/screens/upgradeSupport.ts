import type { Page } from '@playwright/test';
import { button, expect } from './support';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export const receipt = (page: Page) => page.getByRole('heading', { name: 'You have Pro' });

export const storedEntitlement = (page: Page) => page.evaluate(() => localStorage.getItem('entitlement'));

export async function buyWithTestCard(page: Page) {
  await button(page, 'Fill in a test card').click();
  await button(page, 'Purchase').click();
}

export async function expectNoPro(page: Page) {
  await expect(receipt(page)).toBeHidden();
  expect(await storedEntitlement(page)).toBeNull();
}

/** Everything that the origin keeps, as text. */
export async function everythingStored(page: Page) {
  const state = await page.context().storageState({ indexedDB: true });
  const rest = await page.evaluate(async () => {
    const texts = [location.href, JSON.stringify([history.state, sessionStorage])];
    const folders = [await navigator.storage.getDirectory()];
    for (const folder of folders) {
      for await (const handle of folder.values()) {
        if (handle.kind === 'file') texts.push(await (await handle.getFile()).text());
        else folders.push(handle);
      }
    }
    for (const name of await caches.keys()) {
      const cache = await caches.open(name);
      for (const request of await cache.keys()) {
        texts.push(request.url);
        // The app's own scripts list the test cards.
        if (!request.url.endsWith('.js')) texts.push(await (await cache.match(request)).text());
      }
    }
    return texts;
  });
  return [JSON.stringify(state), ...rest].join('\n');
}
