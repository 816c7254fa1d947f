import type { Page } from '@playwright/test';

export const agendaRows = (page: Page, text?: string) =>
  page.getByTestId('agenda-row').filter({ hasText: text, visible: true });

/** A day of the month or the strip, such as "3 June". */
export const dayButton = (page: Page, date: string) =>
  page.getByTestId('month').getByRole('button', { name: `, ${date}` });
