import * as z from 'zod';
import { day } from './fields';

export const calendarFileQuery = z.object({ date: day.optional() });

export const calendarFeed = z.object({ url: z.string() });
export type CalendarFeed = z.infer<typeof calendarFeed>;
