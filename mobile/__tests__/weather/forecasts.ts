import { atLocal, HOUR } from '@debei/core/time';

export const NOW = atLocal('2027-01-07', '17:40');
export const saturday = (time) => atLocal('2027-01-09', time);

export const date = {
  occurrenceDate: '2027-01-09',
  startAt: saturday('20:00'),
  endAt: saturday('23:00'),
};
export const venue = { lat: 49.2341, lng: 6.9969, status: 'active', allDay: false };

/** As the server would answer now. */
export const aForecast = (fields = {}) => ({
  status: 'ok',
  eventKey: '49.23,7@2027-01-09T19',
  tempC: 3.2,
  precipProb: 10,
  code: 2,
  isDay: false,
  fetchedAt: new Date().toISOString(),
  validForMs: HOUR,
  hours: [
    { at: saturday('20:00'), tempC: 3.2, precipProb: 10, code: 2, isDay: false },
    { at: saturday('21:00'), tempC: -1.6, precipProb: null, code: 3, isDay: false },
    { at: saturday('22:00'), tempC: 2, precipProb: 65, code: 61, isDay: false },
  ],
  hint: { kind: 'rain', from: saturday('22:00') },
  credit: null,
  ...fields,
});
