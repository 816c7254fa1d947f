import { EditEventScreen } from './EditEventScreen';
import { NewEventScreen } from './NewEventScreen';

/** Reached only through `lazyScreens`. */
export const screens = { EditEventScreen, NewEventScreen };
