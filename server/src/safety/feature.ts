import type { Feature } from '../feature';
import { forgetOldReports } from './cases';
import { safetyRoutes } from './routes';

export const safety: Feature = { routes: safetyRoutes, jobs: [forgetOldReports] };
