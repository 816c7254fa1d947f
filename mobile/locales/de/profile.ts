import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  interests: 'Interessen',
  personalise: 'Persönliche Empfehlungen',
  personaliseHint: 'Nach Interessen und Entfernung',
  towns: {
    search: 'Stadt oder Gemeinde suchen',
    list: 'Städte und Gemeinden im Saarland',
    none: 'Keine Gemeinde mit diesem Namen',
    noneHint: 'Für einen Orts- oder Stadtteil wählst du die Gemeinde, zu der er gehört.',
    showAll: 'Alle anzeigen',
  },
};
