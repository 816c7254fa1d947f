import type { Page } from '@playwright/test';
import { button } from './controls';

export async function chooseFile(page: Page, label: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles({ name: 'picture.png', mimeType: 'image/png', buffer });
}
