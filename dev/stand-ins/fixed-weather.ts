import type { Forecast, WeatherSource } from '@debei/server/weather/weather-source';

export class FixedWeather implements WeatherSource {
  async get(): Promise<Forecast> {
    return { tempC: 14, precipProb: 10, code: 2 };
  }
}
