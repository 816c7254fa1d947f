export interface Forecast {
  tempC: number;
  precipProb: number | null;
  code: number;
}

export interface WeatherSource {
  /** Rejects when there is no forecast for that hour. */
  get(lat: number, lng: number, date: Date): Promise<Forecast>;
}
