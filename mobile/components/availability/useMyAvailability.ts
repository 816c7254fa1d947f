import { isCurrent } from '@debei/core/availability';
import type { Availability } from '@debei/core/schemas/availability';
import type { Instant } from '@debei/core/time';
import { useGetAvailabilityQuery } from '@/api/availability';
import { useExpiryClock } from './useExpiryClock';

export function useMyAvailability(): { mine: Availability | null; now: Instant } {
  const { data } = useGetAvailabilityQuery();
  const now = useExpiryClock(data ? [data] : []);
  return { mine: data && isCurrent(data, now) ? data : null, now };
}
