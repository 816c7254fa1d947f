import type { Availability } from '@debei/core/schemas/availability';

export interface AvailabilityTables {
  availability: Availability;
}
