import { dotted } from '@debei/core/text';
import type { EventWeather } from '@debei/core/schemas/weather';
import type { Locale } from '@debei/core/vocabulary';
import { forecastPosition } from '@debei/core/weather/coverage';
import { wholeDegrees } from '@debei/core/weather/sky';
import {
  eventWords,
  gatherNoticeFacts,
  type AboutEvent,
  type NoticeFacts,
} from '../events/event-notice';
import { noticeKind, type Notice } from '../notices/notice';
import { forecastFor } from '../weather/forecast';
import { Snapshots } from '../weather/snapshots';

const en = {
  reminder: 'Coming up',
  forecast: 'Forecast',
  chance: (percent: number) => `${percent}% chance of rain`,
  hints: {
    storm: 'thunderstorms possible',
    ice: 'it may be icy',
    snow: 'snow is likely',
    rain: 'take an umbrella',
    heat: 'take some water',
    frost: 'dress warmly',
  },
};
const de: typeof en = {
  reminder: 'Bald geht’s los',
  forecast: 'Wetter',
  chance: (percent) => `${percent} % Regenrisiko`,
  hints: {
    storm: 'Gewitter möglich',
    ice: 'es kann glatt werden',
    snow: 'Schnee ist wahrscheinlich',
    rain: 'nimm einen Schirm mit',
    heat: 'nimm Wasser mit',
    frost: 'zieh dich warm an',
  },
};
const TEXTS = { de, en };

function forecastInWords(weather: EventWeather | undefined, locale: Locale): string | null {
  if (weather?.status !== 'ok') return null;
  const { tempC, precipProb, hint, credit } = weather;
  const texts = TEXTS[locale];
  const chance = precipProb !== null && hint?.kind !== 'snow' && texts.chance(precipProb);
  const forecast = dotted(`${wholeDegrees(tempC)} °C`, chance, hint && texts.hints[hint.kind]);
  return `${texts.forecast}: ${forecast}${credit ? ` (${credit.text})` : ''}`;
}

export const reminderNotice = noticeKind<AboutEvent, NoticeFacts & { weather?: EventWeather }>({
  switch: 'reminders',
  icon: 'reminder',
  listed: false,
  async gather(ctx, all) {
    const find = await gatherNoticeFacts(ctx, all);
    const withSnapshots = { ...ctx, snapshots: new Snapshots(ctx) };
    const forecasts = new Map<Notice, EventWeather>();
    for (const one of all) {
      const { event, date } = find(one) ?? {};
      const position =
        event && date && !forecasts.has(one.notice) && forecastPosition({ ...event, ...date });
      if (position)
        forecasts.set(one.notice, await forecastFor(withSnapshots, { ...date, ...position }));
    }
    return (one) => {
      const facts = find(one);
      return facts && { ...facts, weather: forecasts.get(one.notice) };
    };
  },
  word(notice, facts) {
    const { date, where, myAnswer, weather, dates, locale } = facts;
    if (!date || myAnswer !== 'going') return null;
    return {
      ...eventWords(notice, facts),
      body: TEXTS[locale].reminder,
      detail: dotted(dates.when(date), where),
      note: forecastInWords(weather, locale),
      expiresAt: date.startAt,
    };
  },
});
