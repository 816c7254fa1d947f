import { expect, type Page } from '@playwright/test';
import { button, field } from './controls';
import { choose } from './event';

async function searchPlace(page: Page, text: string) {
  await button(page, /^Place: /).click();
  await page.getByRole('searchbox', { name: 'Venue or address' }).fill(text);
}

export async function pickVenue(page: Page, name: string) {
  await searchPlace(page, name);
  await page.getByRole('dialog').getByText(name, { exact: true }).click();
}

export async function typeAddress(page: Page, address: string) {
  await searchPlace(page, address);
  await choose(page, `Use “${address}”`);
}

/** Presses Save, waits for Event detail and gives the event's id. */
export async function saveEvent(page: Page) {
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/\/events\/[\da-f-]{36}$/);
  return page.url().slice(-36);
}

interface Plan {
  title?: string;
  day?: string;
  time?: string;
  venue?: string;
  weeks?: 4 | 8 | 12;
  group?: string;
}

/** Fills in the open form, in English, and saves it. Gives the event's id. */
export async function planEvent(page: Page, { title, day, time, venue, weeks, group }: Plan) {
  if (title) await field(page, 'Title').fill(title);
  if (day) await field(page, 'Start date').fill(day);
  if (time) await field(page, 'Start time').fill(time);
  if (venue) await pickVenue(page, venue);
  if (weeks) {
    await page.getByRole('checkbox', { name: 'Weekly' }).click();
    await page.getByRole('radio', { name: `${weeks} weeks` }).click();
  }
  if (group) {
    await button(page, /^Group/).click();
    await page.getByRole('radio', { name: group }).click();
  }
  return saveEvent(page);
}
