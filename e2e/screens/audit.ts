import { AxeBuilder } from '@axe-core/playwright';
import { expect, type CDPSession, type Page } from '@playwright/test';
import { join } from 'node:path';
import { layoutFaults } from './layoutFaults';

const SMALL = { width: 360, height: 640 };
const USUAL = { width: 390, height: 844 };
const TABLET = { width: 820, height: 1180 };

type View = {
  size: { width: number; height: number };
  scheme: 'light' | 'dark';
  textScale?: number;
  language?: string;
  /** axe is slow, and what it finds depends only on the colours and on what scrolls. */
  axe?: boolean;
};

/** German has both the most text and the longest words. The last view is the one that tests start in. */
const VIEWS: Record<string, View> = {
  'large-text': { size: SMALL, scheme: 'dark', textScale: 2, language: 'de', axe: true },
  'small-dark': { size: SMALL, scheme: 'dark' },
  'usual-dark': { size: USUAL, scheme: 'dark' },
  'tablet-dark': { size: TABLET, scheme: 'dark' },
  'tablet-light': { size: TABLET, scheme: 'light' },
  'small-light': { size: SMALL, scheme: 'light' },
  'usual-light': { size: USUAL, scheme: 'light', axe: true },
};

type Options = {
  /** Text that the user wrote, which may be cut short. File names always may. */
  names?: string[];
  axe?: boolean;
};

const FILE_NAME = /\w\.(jpe?g|png|gif|heic|mp4|mov|mp3|m4a|wav|json)\b/;

const sessions = new WeakMap<Page, CDPSession>();

/** Changes what a person would change in the system's settings. The language follows only while the app's is "Same as device". */
export async function showAs(
  page: Page,
  { size = USUAL, scheme = 'light', textScale = 1, language = 'en-GB' }: Partial<View>,
) {
  if (!sessions.has(page)) sessions.set(page, await page.context().newCDPSession(page));
  await sessions.get(page).send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
  await page.setViewportSize(size);
  await page.emulateMedia({ colorScheme: scheme });
  await page.evaluate(async (tag) => {
    if (navigator.languages[0] !== tag) {
      Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
      dispatchEvent(new Event('languagechange'));
    }
    // A resize is measured in one frame, and what depends on the measure is drawn in a later one.
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
  }, language);
}

async function axeFaults(page: Page) {
  // The app has no frames, so axe needs no second page to gather results in.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
    );
}

/** Checks the page as it stands. A fault fails the test without stopping it. With `AUDIT_SHOTS=folder`, it saves a picture. */
export async function auditView(page: Page, name: string, { names = [], axe = true }: Options = {}) {
  await page.evaluate(() => {
    const finite = document.getAnimations().filter(({ effect }) => effect.getComputedTiming().endTime !== Infinity);
    return Promise.allSettled(finite.map(({ finished }) => finished));
  });
  const usersText = new RegExp([FILE_NAME.source, ...names.map((text) => text.replace(/\W/g, '\\$&'))].join('|'), 'i');
  const faults = [...(await page.evaluate(layoutFaults, usersText)), ...(axe ? await axeFaults(page) : [])];
  if (process.env.AUDIT_SHOTS) await page.screenshot({ path: join(process.env.AUDIT_SHOTS, `${name}.png`) });
  expect.soft(faults, name).toEqual([]);
}

/** Checks the page's present state at three sizes in both schemes, and with text at 200% in German. */
export async function audit(page: Page, name: string, options: Pick<Options, 'names'> = {}) {
  for (const [viewName, view] of Object.entries(VIEWS)) {
    await showAs(page, view);
    await auditView(page, `${name}.${viewName}`, { ...options, axe: view.axe ?? false });
  }
}
