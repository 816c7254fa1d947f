import type { Feature } from '../feature';
import { curationRoutes } from './routes';

export const curation: Feature = { routes: curationRoutes };
