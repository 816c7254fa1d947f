import { expect, type Page } from '@playwright/test';
import { newestMail } from '../../support/mailbox';
import type { TestServer } from '../../support/test-server';

type WithInbox = Pick<TestServer, 'mailer'>;

/** From the sign-in screen, in English. Gives the mail that arrives. */
export async function askForLink(page: Page, server: WithInbox, email: string, name = 'Samir') {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  const nameField = page.getByRole('textbox', { name: 'Your name' });
  if (await nameField.isVisible()) await nameField.fill(name);
  await page.getByRole('button', { name: 'Send sign-in link' }).click();
  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();
  return newestMail(server, email);
}

/** From the sign-in screen to the first step of Setup. */
export async function signUp(page: Page, server: WithInbox, email: string) {
  const { code } = await askForLink(page, server, email);
  await page.getByRole('textbox', { name: 'Code from the e-mail' }).fill(code);
  await expect(page.getByRole('progressbar', { name: 'Step 1 of 4' })).toBeVisible();
}

export async function skipSetup(page: Page) {
  for (const step of [1, 2, 3, 4]) {
    await expect(page.getByRole('progressbar', { name: `Step ${step} of 4` })).toBeVisible();
    await page.getByRole('button', { name: 'Skip' }).click();
  }
}
