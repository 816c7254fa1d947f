import type { places as english } from '../en/places';

export const places: typeof english = {
  search: 'Name, Straße oder Ort suchen',
  partner: 'Partner',
  website: 'Website',
  byName: 'A bis Z',
  events_one: '{{number}}\u00A0Event',
  events_other: '{{number}}\u00A0Events',
  noMatch: { title: 'Keine Orte passen zu diesen Filtern' },
  nothing: {
    title: 'Noch sind keine Orte eingetragen',
    text: 'Du kannst trotzdem an jeder Adresse etwas planen.',
  },
  coming: 'Demnächst hier',
  noEvents: 'Hier ist noch nichts geplant. Such dir eine Zeit aus und bring deine Freunde mit.',
  plan: 'Hier etwas planen',
  gone: { title: 'Dieser Ort ist nicht mehr eingetragen', action: 'Orte ansehen' },
};
