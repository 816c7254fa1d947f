import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { CommandError } from './command';
import * as z from 'zod';

export const isLoopback = (url: string): boolean =>
  /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);

const missingOr = (wrong: string) => ({
  error: ({ input }: { input?: unknown }) => (input === undefined ? 'is missing' : wrong),
});
const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, abort: true, ...missingOr(`must be an address like ${example}`) });
const webAddress = address(/^https?$/, 'https://example.org');
const baseAddress = webAddress.overwrite((url) => url.replace(/\/+$/, ''));

const textFile = z
  .string()
  .transform((path, ctx) => {
    try {
      return { text: new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path)) };
    } catch (error) {
      ctx.addIssue(
        (error as NodeJS.ErrnoException).syscall
          ? `names no file that can be read: ${resolve(path)}`
          : 'must name a text file saved as UTF-8',
      );
      return z.NEVER;
    }
  })
  .pipe(z.object({ text: z.string().regex(/\S/, 'names an empty file') }));

export const databaseSettings = z.object({
  DATABASE_URL: z
    .string(missingOr('must be text'))
    .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user@localhost/debei'),
});

export const fetchSettings = z.object({
  FETCH_ALLOW_HOSTS: z
    .string()
    .toLowerCase()
    .regex(/^[\w.:[\],\s-]*$/, 'must list hosts like calendar.intern or 10.0.0.7:8080')
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .default([]),
});
export type FetchSettings = z.infer<typeof fetchSettings>;

/** What routes and services read. */
export const appSettings = z.object({
  ...fetchSettings.shape,
  PUBLIC_URL: baseAddress,
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])], {
          error: 'must list the proxy\'s addresses or ranges, or be "loopback" or "uniquelocal"',
        }),
      ),
    )
    .default(['loopback']),
  WEATHER_CREDIT: z.string().optional(),
  WEATHER_CREDIT_URL: webAddress.optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^\w+\.[\w.-]+$/, 'must be the team id, a dot and the bundle id')
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .regex(/^(([0-9A-F]{2}:){31}[0-9A-F]{2}(,\s*|$))+$/i, 'must list fingerprints like AB:CD:…')
    .optional(),
  MAIL_FROM: z.string().optional(),
  CONTACT_EMAIL: z.email('must be an e-mail address').optional(),
  APP_STORE_URL: webAddress.optional(),
  PLAY_STORE_URL: webAddress.optional(),
  PRIVACY_URL: webAddress.optional(),
  TERMS_URL: webAddress.optional(),
  IMPRINT_URL: webAddress.optional(),
  PRIVACY_FILE: textFile.optional(),
  TERMS_FILE: textFile.optional(),
  IMPRINT_FILE: textFile.optional(),
});
export type AppSettings = z.infer<typeof appSettings>;

export const serverSettings = z.object({
  ...databaseSettings.shape,
  ...appSettings.shape,
  PUBLIC_URL: baseAddress
    .refine((url) => url.startsWith('https:') || isLoopback(url), 'must be https unless loopback')
    .refine((url) => new URL(url).href === `${new URL(url).origin}/`, 'must have no path'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org'),
  MAIL_FROM: z.string(missingOr('must be text')).includes('@', 'must hold an e-mail address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  WEATHER_URL: baseAddress.optional(),
  PUSH_GATEWAY_URL: baseAddress.optional(),
});
export type ServerSettings = z.infer<typeof serverSettings>;

export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  env: NodeJS.ProcessEnv,
): z.infer<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new CommandError([...problems, '.env.example explains every setting.'].join('\n'));
}
