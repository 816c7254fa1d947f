import type { Category } from './vocabulary';

/** From dark to bright. The app's artwork and the server's link page are both drawn in them. */
export const CATEGORY_GRADIENTS: Record<Category, readonly [string, string]> = {
  concert: ['#7A2E8E', '#E0567A'],
  festival: ['#D9480F', '#F6B73C'],
  sport: ['#17694A', '#7CC36A'],
  theatre: ['#8C1D2F', '#E0714F'],
  nightlife: ['#1F2461', '#7B55D6'],
  games: ['#0F6674', '#4CC2B4'],
  food: ['#A8470F', '#F0A05A'],
  culture: ['#24508F', '#6FA8DC'],
  other: ['#6B5A4B', '#BFA88C'],
};
