import type { places as english } from '../en/places';

export const places: typeof english = {
  search: 'Name, Straße oder Ort suchen',
  partner: 'Partner',
  byName: 'A bis Z',
  events_one: '{{number}} Event geplant',
  events_other: '{{number}} Events geplant',
  noMatch: { title: 'Keine Orte passen zu diesen Filtern' },
  nothing: {
    title: 'Noch sind keine Orte eingetragen',
    text: 'Du kannst trotzdem an jeder Adresse etwas planen.',
  },
  address: 'Adresse',
  note: 'Öffnungszeiten und Hinweise',
  coming: 'Demnächst hier',
  noEvents: {
    title: 'Hier ist noch nichts geplant',
    text: 'Such dir eine Zeit aus und bring deine Freunde mit.',
  },
  plan: 'Hier etwas planen',
  gone: { title: 'Dieser Ort ist nicht mehr eingetragen', action: 'Orte ansehen' },
};
