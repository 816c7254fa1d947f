import type { tabs as english } from '../en/tabs';

export const tabs: typeof english = {
  discover: 'Entdecken',
  places: 'Orte',
  calendar: 'Kalender',
  friends: 'Freunde',
  profile: 'Profil',
};
