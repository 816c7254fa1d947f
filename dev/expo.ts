/** Runs Expo's bundler and serves its browser app on the API's port, as production does. */
import type { WebApp } from '@debei/server/platform/http/web-app';
import { createProxyServer } from 'httpxy';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { DevSettings } from './settings';

const MOBILE = new URL('../mobile/', import.meta.url);

/** Expo would move on to another port, and leave us serving whatever has this one. */
export async function requireFreePort(port: number): Promise<void> {
  const probe = createServer().listen(port);
  await once(probe, 'listening');
  await once(probe.close(), 'close');
}

export function startExpo(
  { DEV_HOST, DEV_PORT, DEV_EXPO_PORT }: DevSettings,
  apiUrl: string,
): ChildProcess {
  const cli = createRequire(MOBILE).resolve('expo/bin/cli');
  return spawn(process.execPath, [cli, 'start', '--go', '--port', String(DEV_EXPO_PORT)], {
    cwd: MOBILE,
    stdio: 'inherit',
    env: {
      // Only a default: Expo Go on an iPhone needs the CLI online and signed in.
      EXPO_OFFLINE: '1',
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_API_PORT: String(DEV_PORT),
      REACT_NATIVE_PACKAGER_HOSTNAME: DEV_HOST,
    },
  });
}

const addressOf = (port: number): string => `http://localhost:${port}`;

export async function expoAnswers(port: number): Promise<void> {
  while (!(await fetch(`${addressOf(port)}/status`).catch(() => null))?.ok) await sleep(250);
}

export function expoWebApp(port: number): WebApp {
  const target = addressOf(port);
  const proxy = createProxyServer({ target });
  return {
    // Fast refresh evaluates the modules that changed.
    scriptSources: ["'unsafe-eval'"],
    // The address that Expo prints, and opens on "w".
    otherOrigins: [target],
    page: async () => (await fetch(target, { headers: { accept: 'text/html' } })).text(),
    async serve(app) {
      app.setNotFoundHandler(async (request, reply) => {
        await expoAnswers(port);
        reply.hijack();
        await proxy.web(request.raw, reply.raw).catch(() => reply.raw.destroy());
      });
      app.server.on('upgrade', (request, socket, head) => {
        if (request.url?.startsWith('/socket.io/')) return;
        proxy.ws(request, socket as Socket, {}, head).catch(() => socket.destroy());
      });
    },
  };
}
