import { expect, type Page } from '@playwright/test';
import { button } from './controls';

export const CLIPBOARD = ['clipboard-read', 'clipboard-write'];

export const answerButton = (page: Page, name: string) =>
  page.getByRole('group', { name: 'Your answer' }).getByRole('button', { name });

export const expectAnswer = (page: Page, name: string) =>
  expect(answerButton(page, name)).toHaveAttribute('aria-pressed', 'true');

/** Presses a button of the topmost question or sheet. */
export async function choose(page: Page, name: string) {
  // A new overlay gets its role a moment late, and the one below may have the same button.
  const topmost = page.locator('[aria-modal]').filter({ visible: true }).last();
  await topmost.and(page.getByRole('dialog')).getByRole('button', { name }).click();
}

/** From Event detail, in a browser that has the `CLIPBOARD` permissions. */
export async function copyShareLink(page: Page, name = 'Share link') {
  await button(page, name).click();
  await expect(page.getByText('Link copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

/** Picks one of the host's rarer tools from their menu. */
export async function pickTool(page: Page, name: string) {
  await button(page, /^More tools/).click();
  await choose(page, name);
}
