import { account } from './account';
import { admission } from './admission';
import { auth } from './auth';
import { availability } from './availability';
import { calendar } from './calendar';
import { chat } from './chat';
import { common } from './common';
import { company } from './company';
import { curator } from './curator';
import { device } from './device';
import { discover } from './discover';
import { errors } from './errors';
import { event } from './event';
import { eventForm } from './eventForm';
import { friends } from './friends';
import { groups } from './groups';
import { invite } from './invite';
import { location } from './location';
import { map } from './map';
import { news } from './news';
import { notifications } from './notifications';
import { pictures } from './pictures';
import { places } from './places';
import { plans } from './plans';
import { profile } from './profile';
import { safety } from './safety';
import { setup } from './setup';
import { shell } from './shell';
import { sources } from './sources';
import { tabs } from './tabs';
import { vocabulary } from './vocabulary';
import { weather } from './weather';

export const en = {
  account,
  admission,
  auth,
  availability,
  calendar,
  chat,
  common,
  company,
  curator,
  device,
  discover,
  errors,
  event,
  eventForm,
  friends,
  groups,
  invite,
  location,
  map,
  news,
  notifications,
  pictures,
  places,
  plans,
  profile,
  safety,
  setup,
  shell,
  sources,
  tabs,
  vocabulary,
  weather,
};
