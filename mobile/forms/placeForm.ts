import { parseDegrees } from '@debei/core/degrees';
import { placeFields } from '@debei/core/schemas/place';
import * as z from 'zod';
import { draftPicture, typedLink } from './draftFields';

const typedDegrees = z.string().trim().min(1, 'required').transform(parseDegrees);

export const placeForm = placeFields.extend({
  website: typedLink,
  picture: draftPicture,
  lat: typedDegrees.pipe(placeFields.shape.lat),
  lng: typedDegrees.pipe(placeFields.shape.lng),
});
export type PlaceDraft = z.input<typeof placeForm>;
export type PlaceValues = z.output<typeof placeForm>;
