import type { EventCard } from './schemas/event';

export type Where = Pick<EventCard, 'placeName' | 'freeAddress' | 'town'>;

/** "Alte Werft, Saarbrücken". A free address stays as the host wrote it. */
export function whereInWords({ placeName, freeAddress, town }: Where): string | null {
  if (!placeName) return freeAddress;
  return town && !placeName.includes(town) ? `${placeName}, ${town}` : placeName;
}
