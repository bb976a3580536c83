import type { Page } from '@playwright/test';
import { makePhoto } from '../support/fixtures';
import { readStamp } from '../support/readers';
import { scratch } from '../support/tools';
import { button, changeSetting, expect, FREE_USER, openTab, pickFile, test } from './support';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

test.describe('on a German device', () => {
  test.use({ locale: 'de-AT' });

  test('the app starts in German, switches at once, keeps the choice, and stamps in it', async ({ page }) => {
    await expect(page.locator('html')).toHaveAttribute('lang', 'de');
    await openTab(page, 'Einstellungen');
    await changeSetting(page, 'Standardformat', /Nur Datum, Monatsname/);
    await changeSetting(page, 'Sprache', 'Español');
    await expect(heading(page, 'Ajustes')).toBeVisible();
    await page.reload();
    await expect(button(page, 'Idioma, Español')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'es');

    await openTab(page, 'Inicio');
    await pickFile(
      page,
      'Fecha y hora',
      makePhoto({ picture: 'color=black', tags: { DateTimeOriginal: '2024:12:30 14:07:00' } }),
    );
    await expect(page.getByLabel('Vista previa').getByLabel('30 dic 2024')).toBeVisible();
    await button(page, 'Exportar').click();
    await expect(heading(page, 'Exportar')).toBeVisible();
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Exportar').click()]);
    const file = scratch('stamped.jpg');
    await download.saveAs(file);
    expect(readStamp(file, 8, '50%x15%')).toBe('30 dic 2024');
  });
});

test.describe('without Pro', () => {
  test.use(FREE_USER);

  test('the cache switch starts off and is kept, and the plan leads to Upgrade', async ({ page }) => {
    await openTab(page, 'Settings');
    const cache = page.getByRole('switch', { name: 'Remove exported originals from cache' });
    await expect(cache).not.toBeChecked();
    await cache.click();
    await expect(cache).toBeChecked();
    await page.reload();
    await expect(cache).toBeChecked();
    await button(page, 'Free plan').click();
    await expect(page).toHaveURL(/\/upgrade/);
  });
});
