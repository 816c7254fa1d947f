export type SafetyTables = Record<never, never>;
