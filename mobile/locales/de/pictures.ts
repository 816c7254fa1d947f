import type { pictures as english } from '../en/pictures';

export const pictures: typeof english = {
  name: 'Bild',
  showAll: 'Ganzes Bild zeigen',
  add: 'Bild hinzufügen',
  edit: 'Bild bearbeiten',
  change: 'Bild ändern',
  remove: 'Bild entfernen',
  credit: 'Bildnachweis',
  creditExample: 'Foto: von wem es ist',
};
