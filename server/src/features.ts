import { accounts } from './accounts/feature';
import { answers } from './answers/feature';
import { availability } from './availability/feature';
import { calendar } from './calendar/feature';
import { chat } from './chat/feature';
import { curation } from './curation/feature';
import { discover } from './discover/feature';
import { events } from './events/feature';
import { friends } from './friends/feature';
import { groups } from './groups/feature';
import { imports } from './imports/feature';
import { invites } from './invites/feature';
import { notices } from './notices/feature';
import { places } from './places/feature';
import { safety } from './safety/feature';
import { weather } from './weather/feature';
import type { Feature } from './feature';

export const features: Record<string, Feature> = {
  accounts,
  answers,
  availability,
  calendar,
  chat,
  curation,
  discover,
  events,
  friends,
  groups,
  imports,
  invites,
  notices,
  places,
  safety,
  weather,
};
