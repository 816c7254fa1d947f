import type { map as english } from '../en/map';

export const map: typeof english = {
  name: 'Karte des Saarlands',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  showMyArea: 'Meine Umgebung zeigen',
  origin: 'Dein Standort',
  events_one: '{{count}} Event',
  events_other: '{{count}} Events',
  places_one: '{{count}} Ort',
  places_other: '{{count}} Orte',
  near: '{{amount}} rund um {{town}}',
  here: '{{amount}} hier',
  failed: 'Die Karte wurde nicht geladen.',
  credits: {
    boundaries: 'Grenzen',
    towns: 'Ortsmitten',
    localities: 'Orts- und Stadtteile',
    postcodes: 'Postleitzahlen',
  },
};
