export type AvailabilityTables = Record<never, never>;
