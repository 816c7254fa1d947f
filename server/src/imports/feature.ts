import type { Feature } from '../feature';
import { importRoutes } from './routes';
import { applyRun, forgetRuns } from './runs';

export const imports: Feature = { routes: importRoutes, jobs: [applyRun, forgetRuns] };
