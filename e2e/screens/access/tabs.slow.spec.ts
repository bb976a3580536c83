import { readFileSync } from 'node:fs';
import { audit } from '../audit';
import { fileWith } from '../batchExportSupport';
import { button, expect, FREE_USER, openTab, pickFile, test } from '../support';

test.use(FREE_USER);

const SAMPLE = JSON.parse(
  readFileSync(new URL('../../../apps/editor/test/fixtures/template-v1.json', import.meta.url), 'utf8'),
);
const LONG_NAME = 'Winter sale at the harbour shop, in gold';

test('the tabs of a fresh install', async ({ page }) => {
  for (const tab of ['Home', 'Templates', 'Projects', 'Settings']) {
    await openTab(page, tab);
    await audit(page, `fresh-${tab.toLowerCase()}`);
  }
});

test('the app cannot start, since it is open in another tab', async ({ page, context }) => {
  await expect(button(page, 'Timestamp')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(button(second, 'Retry')).toBeVisible();
  await audit(second, 'cannot-start');
});

test('the sheets of Settings', async ({ page }) => {
  await openTab(page, 'Settings');
  for (const row of ['Default format', 'Default time zone', 'Language']) {
    await page.getByRole('button', { name: row }).click();
    await audit(page, `settings-${row.split(' ').at(-1).toLowerCase()}`);
    await button(page, 'Done').click();
  }
  await page.getByRole('button', { name: 'Self-test' }).click();
  await expect(button(page, 'Copy report')).toBeEnabled({ timeout: 60_000 });
  await audit(page, 'settings-self-test');
});

test('the licences', async ({ page }) => {
  await openTab(page, 'Settings');
  await button(page, 'Third-party licences').click();
  await audit(page, 'licences');
  await button(page, 'libjpeg-turbo, IJG AND BSD-3-Clause').click();
  await expect(
    page.getByText('This software is based in part on the work of the Independent JPEG Group.'),
  ).toBeVisible();
  await audit(page, 'licences-text');
});

test('templates, their menu and its questions', async ({ page }) => {
  const names = [LONG_NAME];
  const importTemplate = (contents: string) =>
    pickFile(page, 'Import a template', fileWith('a.template.json', contents));
  async function act(action: string) {
    await button(page, `More for ${LONG_NAME}`).click();
    await button(page, action).click();
  }
  await openTab(page, 'Templates');
  for (const name of ['Café', 'Shop', LONG_NAME]) {
    await importTemplate(JSON.stringify({ ...SAMPLE, name }));
    await expect(button(page, `Edit ${name}`)).toBeVisible();
  }
  await audit(page, 'templates', { names });

  await button(page, `More for ${LONG_NAME}`).click();
  await audit(page, 'templates-menu', { names });
  await button(page, 'Rename').click();
  await page.getByRole('textbox').fill(`${LONG_NAME} and silver`);
  await audit(page, 'templates-rename');
  await button(page, 'Cancel').click();

  await act('Delete');
  await audit(page, 'templates-delete');
  await button(page, 'Cancel').click();

  await act('Duplicate');
  await expect(button(page, 'Not now')).toBeVisible();
  await audit(page, 'templates-limit');
});
