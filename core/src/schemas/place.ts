import * as z from 'zod';
import { PLACE_TYPES } from '../vocabulary';
import { id, latitude, longitude } from './fields';

export const place = z.object({
  id,
  name: z.string(),
  type: z.enum(PLACE_TYPES),
  address: z.string(),
  town: z.string().nullable(),
  lat: latitude,
  lng: longitude,
  note: z.string().nullable(),
  partner: z.boolean(),
});
export type Place = z.infer<typeof place>;
