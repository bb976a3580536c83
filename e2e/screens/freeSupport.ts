import type { Page } from '@playwright/test';
import { expect } from './support';
import { preview } from './timestampSupport';

export const appMarkOf = (page: Page) => preview(page).getByRole('img', { name: 'Video Stamp mark' });

/** Answers the Upgrade prompt, which must be open and have this title. */
export async function answerPrompt(page: Page, title: string, answer: 'Not now' | 'Upgrade') {
  const prompt = page.getByRole('dialog', { name: title });
  await prompt.getByRole('button', { name: answer }).click();
  await expect(prompt).toBeHidden();
}
