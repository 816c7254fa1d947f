import type { Feature } from '../feature';
import { answerRoutes } from './routes';

export const answers: Feature = { routes: answerRoutes };
