import { existsSync } from 'node:fs';

/** Something that whoever ran the command can mend. It is printed without a stack. */
export class CommandError extends Error {}

/** Runs an entry point. Settings in `.env` count where the environment has none. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile();
  try {
    await main();
  } catch (error) {
    console.error(error instanceof CommandError ? error.message : error);
    process.exit(1);
  }
}
