/** `npm run dev:memory`: the same routes and services on Map-backed stores. */
import { systemClock } from '@debei/server/platform/clock';
import { runCommand } from '@debei/server/platform/command';
import { runDevServer } from './dev-server';
import { createMemoryJobs } from './memory/jobs';
import { openMemory } from './memory/storage';

await runCommand(() => runDevServer(async () => openMemory(createMemoryJobs(systemClock, 200))));
