import { expect, type Page } from '@playwright/test';

export const composer = (page: Page) => page.getByRole('textbox', { name: 'Message', exact: true });

export const bubble = (page: Page, text: string) =>
  page.getByTestId('message').filter({ has: page.getByText(text, { exact: true }), visible: true });

export const mark = (page: Page, text: string, name: 'Waiting to be sent' | 'Sent' | 'Not sent') =>
  bubble(page, text).getByRole('img', { name, exact: true });

export async function write(page: Page, text: string) {
  await composer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(bubble(page, text)).toBeInViewport();
}

export const expectMessages = (page: Page, texts: string[]) =>
  expect(page.getByTestId('message-text').filter({ visible: true })).toHaveText(texts);
