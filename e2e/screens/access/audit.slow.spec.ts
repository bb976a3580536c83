import { expect, test } from '@playwright/test';
import { layoutFaults } from '../layoutFaults';

const TARGET = 'style="width: 44px; height: 44px; padding: 0"';
const SHORTENED = 'style="width: 60px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis"';

const PAGES: [html: string, fault?: string][] = [
  [`<button ${TARGET}>OK</button><p>Some words</p>`],
  [`<p ${SHORTENED}>a-long-file-name.jpg</p>`],
  ['<div style="height: 60px; overflow-y: auto"><p style="margin-top: 2000px">Far down</p></div>'],
  [`<button ${TARGET}></button>`, 'has no name'],
  ['<button style="width: 44px; height: 30px">OK</button>', 'is only 44 by 30'],
  [`<div style="margin-left: 370px"><button ${TARGET}>OK</button></div>`, 'is partly out of reach'],
  [`<p ${SHORTENED}>A label that is too long</p>`, 'is cut off'],
  ['<p style="margin-top: 2000px">Far down</p>', 'is cut off'],
  [`<div role="button" ${TARGET}>Unbreakable</div>`, 'spills out of its control'],
  ['<p style="width: 40px; overflow-wrap: break-word">Timestamp</p>', 'breaks in mid-word'],
  ['<p>One</p><p style="margin-top: -34px">Two</p>', 'overlaps "One"'],
];

test('the audit finds each kind of fault, and none where there is none', async ({ page }) => {
  for (const [html, fault] of PAGES) {
    await page.setContent(`<!doctype html>${html}`);
    expect(await page.evaluate(layoutFaults, /\.jpg/), html).toEqual(
      fault ? expect.arrayContaining([expect.stringContaining(fault)]) : [],
    );
  }
});
