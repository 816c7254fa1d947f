import type { Locator, Page } from '@playwright/test';
import { gzipSync } from 'node:zlib';

export const SCRIPT_BUDGET_KB = 650;
/** From then on the app fetches other screens' scripts, for use offline. */
const PRELOAD_MS = 3000;

/** Loads a path, and weighs in kB every script that it asks for until it has come to rest. */
export async function weighScripts(page: Page, path: string, content: Locator) {
  // With long timers held back, the result is the same however slow the machine is.
  await page.addInitScript(`{
    const start = setTimeout;
    window.setTimeout = (run, ms, ...args) => (ms >= ${PRELOAD_MS} ? 0 : start(run, ms, ...args));
  }`);
  const scripts: Promise<{ gzip: number; sent: number }>[] = [];
  page.on('response', (reply) => {
    if (!reply.url().endsWith('.js')) return;
    const sent = Number(reply.headers()['content-length']);
    scripts.push(reply.body().then((body) => ({ gzip: gzipSync(body).length, sent })));
  });
  await page.goto(path);
  await content.first().waitFor();
  for (let known = -1; known < scripts.length; await page.waitForTimeout(500))
    known = scripts.length;

  const sizes = await Promise.all(scripts);
  const total = (kind: 'gzip' | 'sent') => sizes.reduce((sum, size) => sum + size[kind], 0) / 1000;
  return { files: sizes.length, gzip: total('gzip'), sent: total('sent') };
}
