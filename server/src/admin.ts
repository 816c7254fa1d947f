import { tidy } from '@debei/core/text';
import { parseArgs } from 'node:util';
import { checkSetup } from './check/check';
import { features } from './features';
import { write } from './features/accounts/write';
import { addSourceCommand, importCommand, refreshCommand } from './features/imports/command';
import { readImport } from './features/imports/read';
import { systemClock as clock } from './platform/clock';
import { CommandError, runCommand } from './platform/command';
import { createLog } from './platform/log';
import { createGuardedClient } from './platform/outgoing/guarded-client';
import { databaseSettings, fetchSettings, readSettings, serverSettings } from './platform/settings';
import type { WriteContext } from './platform/write';
import { openPostgres } from './postgres';

const COMMANDS = ['grant-curator', 'import-places', 'import-events', 'add-source'];
const USAGE = `Usage: npm run admin -- COMMAND

  check [EMAIL]          Try all that the settings name, and send a mail to that address
  grant-curator EMAIL    Make the member with that address a curator
  import-places FILE     Import a table of places (.csv, .xlsx)
  import-events FILE     Import a calendar (.ics), a table (.csv, .xlsx) or a saved web page
  add-source URL         Import what is at that address, now and every hour
    --source NAME        Whose programme it is (default: the file's name, or the host's)
    --place NAME|ID      The place of events that name none
    --category NAME      The category of events that name none
    --column HEADER=USE  What a table's column holds, such as Gegner=title; may be repeated
    --utc-is-local       The source publishes its local time as UTC
    --pictures           You confirm that its pictures may be shown
    --dry-run            Show what the import would do, and save nothing
  refresh-sources        Fetch all addresses now`;

function readArguments() {
  const [text, flag] = [{ type: 'string' }, { type: 'boolean' }] as const;
  try {
    return parseArgs({
      allowPositionals: true,
      options: {
        source: text,
        place: text,
        category: text,
        column: { ...text, multiple: true },
        'utc-is-local': flag,
        pictures: flag,
        'dry-run': flag,
        help: flag,
      },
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
  console.log(
    `${email} is ${user.role === 'curator' ? 'already' : 'now'} a curator. Reopen the app to find the desk under Profile.`,
  );
}

async function check(mailTo: string): Promise<void> {
  if (mailTo && !mailTo.includes('@')) throw new CommandError(`${mailTo} is no e-mail address.`);
  const { report, isReady } = await checkSetup(readSettings(serverSettings, process.env), mailTo);
  if (!isReady) throw new CommandError(report);
  console.log(report);
}

await runCommand(async () => {
  const { values: flags, positionals } = readArguments();
  const [command = '', subject = ''] = positionals;
  if (flags.help) return console.log(USAGE);
  if (command === 'check' && positionals.length <= 2) return check(tidy(subject));
  const isComplete = subject ? COMMANDS.includes(command) : command === 'refresh-sources';
  if (!isComplete || positionals.length > 2) throw new CommandError(USAGE);
  // Without the "--" before the command, npm takes this option for itself.
  flags['dry-run'] ||= process.env.npm_config_dry_run === 'true';

  const { DATABASE_URL } = readSettings(databaseSettings, process.env);
  const log = createLog('warn', process.stderr);
  const storage = await openPostgres(DATABASE_URL, { log });
  const http = createGuardedClient(readSettings(fetchSettings, process.env));
  const ctx = { ...storage, features, clock, log, readImport, http };
  try {
    if (command === 'grant-curator') await grantCurator(ctx, tidy(subject).toLowerCase());
    else if (command === 'add-source') await addSourceCommand(ctx, subject, flags);
    else if (command === 'refresh-sources') await refreshCommand(ctx, flags);
    else
      await importCommand(ctx, command === 'import-places' ? 'places' : 'events', subject, flags);
  } finally {
    await storage.close();
  }
});
