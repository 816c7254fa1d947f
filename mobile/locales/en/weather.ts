import { SKY_TEXTS } from '@debei/core/weather/sky-texts';

export const weather = {
  name: 'Weather',
  loading: 'Loading the forecast',
  unavailable: 'Forecast unavailable',
  willRetry: 'We will keep trying.',
  offline: 'It loads once you are back online.',
  tooEarly: 'The forecast appears seven days before the start.',
  fetchedAt: 'As of {{time}}',
  percent: '{{percent}}%',
  chance: { rain: '{{percent}}% rain', snow: '{{percent}}% snow' },
  atStart: '{{chance}} at the start',
  atMidday: '{{chance}} at midday',
  hint: {
    storm: 'Thunderstorms possible',
    ice: 'Watch out for black ice',
    snow: 'Snow possible',
    rain: 'Bring an umbrella',
    heat: 'Hot: bring water',
    frost: 'Frosty: wrap up warm',
  },
  hintFrom: {
    storm: 'Thunderstorms possible from {{time}}',
    ice: 'Black ice possible from {{time}}',
    snow: 'Snow possible from {{time}}',
    rain: 'Rain possible from {{time}}',
    heat: 'Hot from {{time}}',
    frost: 'Frost from {{time}}',
  },
  sky: SKY_TEXTS.en,
};
