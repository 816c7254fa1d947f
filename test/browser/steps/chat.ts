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

/** From top to bottom. The list reuses its elements, so their order in the page says nothing. */
export const shownMessages = (page: Page) =>
  page
    .getByTestId('message-text')
    .filter({ visible: true })
    .evaluateAll((texts) =>
      texts
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map(({ textContent }) => textContent),
    );

export const expectMessages = (page: Page, texts: string[]) =>
  expect.poll(() => shownMessages(page)).toEqual(texts);
