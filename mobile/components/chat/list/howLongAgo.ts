import { dayOf, daysBetween, type Instant } from '@debei/core/time';
import type { Formatters } from '@/locales/formatters';

export function howLongAgo(format: Formatters, instant: Instant): string {
  const day = dayOf(instant);
  const days = daysBetween(day, format.today);
  if (days <= 0) return format.time(instant);
  return days === 1 ? format.dayHeading(day) : format.dayAndMonth(day);
}
