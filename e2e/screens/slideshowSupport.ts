import type { Page } from '@playwright/test';
import { makePhoto } from '../support/fixtures';
import { pixels } from '../support/readers';
import { ffmpeg, scratch } from '../support/tools';
import { button, expect } from './support';

/** A photo of one colour, named after it. */
export const plainPhoto = (colour: string, tags?: Record<string, string>) =>
  makePhoto({ name: `${colour}.jpg`, picture: `color=c=${colour}`, size: '320x240', tags });

export async function pickFiles(page: Page, buttonName: string, files: string[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
  await chooser.setFiles(files);
}

export async function importPhotos(page: Page, files: string[]) {
  await pickFiles(page, 'Slideshow', files);
  await expect(button(page, 'Undo')).toBeVisible();
}

export const slide = (page: Page, name: string) => page.getByRole('radio', { name });

export const expectSlides = (page: Page, labels: string[]) =>
  expect
    .poll(() =>
      page
        .getByRole('radiogroup', { name: 'Photos' })
        .getByRole('radio')
        .evaluateAll((all) => all.map((each) => each.ariaLabel)),
    )
    .toEqual(labels.map((label, index) => `${index + 1}. ${label}`));

/** Moves a slider by so many key presses. */
export async function step(page: Page, name: string, presses: number) {
  for (let i = 0; i < Math.abs(presses); i++)
    await page.getByRole('slider', { name }).press(presses < 0 ? 'ArrowLeft' : 'ArrowRight');
}

export function frameAt(file: string, seconds: number) {
  const png = scratch('frame.png');
  ffmpeg('-i', file, '-vf', `fps=10,select=eq(n\\,${Math.round(seconds * 10)})`, '-frames:v', 1, '-update', 1, png);
  return png;
}

/** The strongest channel in the middle of the picture. */
export function colourAt(file: string, seconds: number) {
  const rgb = [...pixels(frameAt(file, seconds), '-gravity', 'Center', '-crop', '1x1+0+0')];
  return ['red', 'green', 'blue'][rgb.indexOf(Math.max(...rgb))];
}
