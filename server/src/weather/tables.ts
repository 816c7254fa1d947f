export type WeatherTables = Record<never, never>;
