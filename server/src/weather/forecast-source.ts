import type { ServerSettings } from '../settings';
import type { WeatherSource } from './weather-source';

export function createForecastSource(
  _settings: Pick<ServerSettings, 'WEATHER_URL'>,
): WeatherSource {
  return { get: () => Promise.reject(new Error('No forecast server is connected')) };
}
