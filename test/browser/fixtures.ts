import { AxeBuilder } from '@axe-core/playwright';
import { exportedWebApp } from '@debei/server/platform/http/web-app';
import {
  expect,
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { START, TestClock } from '../support/clock';
import { startServer, type ServerOptions, type TestServer } from '../support/test-server';

export const WEB_APP = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
// Chromium itself logs every refusal and every request that it makes while offline.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;

interface Fixtures {
  serverOptions: ServerOptions;
  /** The real server on a database of its own, with a running clock that starts at `START`. */
  server: TestServer;
  contexts: BrowserContext[];
  /** Opens a path or address in a browser of its own, signed in `as` someone or as nobody. */
  open: (
    path: string,
    options?: BrowserContextOptions & { as?: { token: string; locale: string } },
  ) => Promise<Page>;
  /** Moves the server's and all browsers' clocks on. */
  travel: (ms: number) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, use) {
    const server = await startServer({
      clock: new TestClock(START, true),
      realJobs: true,
      ...serverOptions,
      parts: { webApp: await exportedWebApp(WEB_APP), ...serverOptions.parts },
    });
    await use(server);
    await server.close();
  },

  // Asking for the server makes the browsers close before it does.
  async contexts({ server: _server }, use) {
    const contexts: BrowserContext[] = [];
    await use(contexts);
    await Promise.all(contexts.map((context) => context.close()));
  },

  async open({ browser, server, contexts }, use) {
    const problems: string[] = [];
    await use(async (path, { as, ...options } = {}) => {
      const localStorage = as ? [{ name: 'debei.token', value: as.token }] : [];
      const context = await browser.newContext({
        baseURL: server.url,
        // A sheet that has yet to start rising passes for still, and a click on it can miss.
        reducedMotion: 'reduce',
        locale: as?.locale === 'de' ? 'de-DE' : 'en-GB',
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        ...options,
      });
      contexts.push(context);
      await context.clock.install({ time: server.clock.now() });
      context.on('weberror', (failure) => problems.push(String(failure.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
          problems.push(message.text());
      });
      context.on('request', (request) => {
        const url = request.url();
        if (url.startsWith('http') && !url.startsWith(server.url))
          problems.push(`Request to ${url}`);
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    expect(problems, 'console errors and requests to other hosts').toEqual([]);
  },

  async travel({ server, contexts }, use) {
    await use(async (ms) => {
      server.clock.advance(ms);
      await Promise.all(contexts.map((context) => context.clock.fastForward(ms)));
    });
  },
});

/** Screens further down the stack stay in the page, so this looks only at what shows. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export async function expectAccessible(page: Page) {
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const serious = violations.filter(
      ({ impact }) => impact === 'serious' || impact === 'critical',
    );
    expect(
      serious.map(({ id, nodes }) => ({
        id,
        nodes: nodes.map(({ html, failureSummary }) => `${html} ${failureSummary}`),
      })),
    ).toEqual([]);
    // A sheet that is still fading in has too little contrast.
  }).toPass({ timeout: 15_000 });
}

export { expect };
