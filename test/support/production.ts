/** Runs what `npm run build` made, as `npm start` does, in a process of its own. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { freePort } from './free-port';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const START_TIMEOUT_MS = 120_000;

interface Options {
  env?: Record<string, string | undefined>;
  /** Given to Node before the script. */
  nodeArgs?: string[];
}

/** Starts a Node script that takes HOST and PORT, and waits until it answers. */
export async function startProcess(args: string[], { env, nodeArgs = [] }: Options = {}) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  // Only what reaches the database is inherited, so that no setting of the shell names a real server.
  const inherited = Object.entries(process.env).filter(([name]) =>
    /^(PG|PATH$|HOME$|USER$|TZ$)/.test(name),
  );
  const child = spawn(process.execPath, [...nodeArgs, ...args], {
    cwd: ROOT,
    env: {
      ...Object.fromEntries(inherited),
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: url,
      ...env,
    },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  const exited = once(child, 'close').then(([code]) => {
    process.off('exit', kill);
    return code as number | null;
  });

  const deadline = performance.now() + START_TIMEOUT_MS;
  const answers = () =>
    fetch(`${url}/api/health`).then(
      (reply) => reply.text().then(() => true),
      () => false,
    );
  while (!(await answers())) {
    if (performance.now() > deadline) kill();
    if (child.exitCode !== null || child.signalCode) {
      throw new Error(`${args.at(-1)} ended with ${await exited} before it answered:\n${output}`);
    }
    await setTimeout(50);
  }

  return {
    url,
    child,
    /** All that it has logged. */
    output: () => output,
    /** Gives the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

export type RunningProcess = Awaited<ReturnType<typeof startProcess>>;

/** Mail goes to a loopback port where nothing listens, unless `env` names another. */
export async function startProduction(databaseUrl: string, { env, nodeArgs }: Options = {}) {
  const { scripts } = JSON.parse(readFileSync(`${ROOT}/package.json`, 'utf8'));
  return startProcess(scripts.start.split(' ').slice(1), {
    nodeArgs,
    env: {
      DATABASE_URL: databaseUrl,
      SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
      MAIL_FROM: 'debei@example.org',
      ...env,
    },
  });
}
