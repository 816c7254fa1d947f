import { tidy } from '@debei/core/text';
import { parseArgs } from 'node:util';
import { features } from './features';
import { write } from './features/accounts/write';
import { importCommand } from './features/imports/command';
import { readImport } from './features/imports/read';
import { systemClock as clock } from './platform/clock';
import { CommandError, runCommand } from './platform/command';
import { createLog } from './platform/log';
import { databaseSettings, readSettings } from './platform/settings';
import type { WriteContext } from './platform/write';
import { openPostgres } from './postgres';

const COMMANDS = ['grant-curator', 'import-places', 'import-events'];
const USAGE = `Usage: npm run admin -- COMMAND

  grant-curator EMAIL    Make the member with that address a curator
  import-places FILE     Import a CSV table of places
  import-events FILE     Import an iCalendar file or a CSV table of events
    --source NAME        Who sent it; events match within a source (default: the file's name)
    --place NAME|ID      The place of events that name none
    --category NAME      The category of events that name none
    --dry-run            Show what either import would do, and save nothing`;

function readArguments() {
  const [text, flag] = [{ type: 'string' }, { type: 'boolean' }] as const;
  try {
    return parseArgs({
      allowPositionals: true,
      options: { source: text, place: text, category: text, 'dry-run': flag, help: flag },
    });
  } catch (error) {
    throw new CommandError(`${(error as Error).message}\n\n${USAGE}`);
  }
}

async function grantCurator(ctx: WriteContext, email: string): Promise<void> {
  const user = await ctx.stores.users.byEmail(email);
  if (!user)
    throw new CommandError(
      `No account has the address ${email}. Sign up in the app first, then run this again.`,
    );
  await write(ctx, null, ({ stores }) => stores.users.update(user.id, { role: 'curator' }));
  console.log(`${email} is ${user.role === 'curator' ? 'already' : 'now'} a curator.`);
}

await runCommand(async () => {
  const { values: flags, positionals } = readArguments();
  const [command = '', subject] = positionals;
  if (flags.help) return console.log(USAGE);
  if (!COMMANDS.includes(command) || !subject || positionals.length > 2)
    throw new CommandError(USAGE);
  // Without the "--" before the command, npm takes this option for itself.
  flags['dry-run'] ||= process.env.npm_config_dry_run === 'true';

  const { DATABASE_URL } = readSettings(databaseSettings, process.env);
  const log = createLog('warn', process.stderr);
  const storage = await openPostgres(DATABASE_URL, { log });
  const ctx = { ...storage, features, clock, log, readImport };
  try {
    if (command === 'grant-curator') await grantCurator(ctx, tidy(subject).toLowerCase());
    else
      await importCommand(ctx, command === 'import-places' ? 'places' : 'events', subject, flags);
  } finally {
    await storage.close();
  }
});
