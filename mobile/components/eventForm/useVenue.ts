import type { Place } from '@debei/core/schemas/place';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetPlaceQuery } from '@/api/places';

export interface Venue {
  place?: Place;
  /** What the field says, also while the place is not known. */
  name: string | null;
  /** Spares the request for a place that was just picked from a list. */
  remember: (place: Place) => void;
}

export function useVenue(placeId: string | null, initial: Place | null = null): Venue {
  const { t } = useTranslation();
  const [known, remember] = useState(initial);
  const atHand = known?.id === placeId ? known : undefined;
  const { currentData } = useGetPlaceQuery(placeId && !atHand ? placeId : skipToken);
  const place = atHand ?? currentData;
  return { place, name: placeId && (place?.name ?? t('eventForm.place.chosen')), remember };
}
