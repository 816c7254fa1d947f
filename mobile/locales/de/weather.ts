import { SKY_TEXTS } from '@debei/core/weather/sky-texts';
import type { weather as english } from '../en/weather';

export const weather: typeof english = {
  name: 'Wetter',
  loading: 'Vorhersage wird geladen',
  unavailable: 'Vorhersage nicht verfügbar',
  willRetry: 'Wir versuchen es weiter.',
  offline: 'Sie lädt, sobald du wieder online bist.',
  tooEarly: 'Die Vorhersage gibt es ab sieben Tagen vor dem Start.',
  fetchedAt: 'Stand {{time}}',
  percent: '{{percent}}\u00A0%',
  chance: { rain: '{{percent}}\u00A0% Regen', snow: '{{percent}}\u00A0% Schnee' },
  atStart: '{{chance}} zum Start',
  atMidday: '{{chance}} am Mittag',
  hint: {
    storm: 'Gewitter möglich',
    ice: 'Vorsicht, Glatteis',
    snow: 'Schnee möglich',
    rain: 'Nimm einen Schirm mit',
    heat: 'Heiß: Nimm Wasser mit',
    frost: 'Frostig: Zieh dich warm an',
  },
  hintFrom: {
    storm: 'Ab {{hour}} Uhr Gewitter möglich',
    ice: 'Ab {{hour}} Uhr Glatteis möglich',
    snow: 'Ab {{hour}} Uhr Schnee möglich',
    rain: 'Ab {{hour}} Uhr Regen möglich',
    heat: 'Ab {{hour}} Uhr wird es heiß',
    frost: 'Ab {{hour}} Uhr Frost',
  },
  sky: SKY_TEXTS.de,
};
