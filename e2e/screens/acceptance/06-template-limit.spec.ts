import { addText, drawnLayer, openDesigner, saveAs } from '../designerSupport';
import { answerPrompt } from '../freeSupport';
import { button, expect, FREE_USER, storedFiles, test } from '../support';

test.use(FREE_USER);

const PROMPT = 'Keep more templates with Pro';

test('6. Template limit for free users', async ({ page }) => {
  const tiles = page.getByRole('listitem');
  const duplicate = async () => {
    await button(page, 'More for Shop').click();
    await button(page, 'Duplicate').click();
  };
  await openDesigner(page);
  await addText(page, 'Corner Shop');
  await saveAs(page, 'Shop');
  for (const count of [2, 3]) {
    await duplicate();
    await expect(tiles).toHaveCount(count);
  }
  const before = await storedFiles(page);

  await duplicate();
  await answerPrompt(page, PROMPT, 'Not now');
  await button(page, 'Import a template').click();
  await answerPrompt(page, PROMPT, 'Not now');

  await button(page, 'New').click();
  await addText(page, 'Market Stall');
  await button(page, 'Save').click();
  const name = page.getByRole('textbox', { name: 'Name' });
  await name.fill('Stall');
  await name.press('Enter');
  await answerPrompt(page, PROMPT, 'Not now');
  await expect(name).toHaveValue('Stall');
  await button(page, 'Cancel').click();
  await expect(drawnLayer(page, 'Market Stall')).toBeVisible();
  expect((await storedFiles(page)).sort()).toEqual(before.sort());

  await page.goto('/');
  await page.getByRole('tab', { name: 'Templates' }).click();
  await expect(tiles).toHaveCount(3);
});
