import type { Feature } from '../feature';
import { chatRoutes } from './routes';
import { chatSocket } from './socket';

export const chat: Feature = { routes: chatRoutes, socket: chatSocket };
