import { chunksOf } from '@debei/core/collections';
import { LIMITS } from '@debei/core/limits';
import type { EventDate } from '@debei/core/schemas/weather';
import { MINUTE, toInstant } from '@debei/core/time';
import {
  forecastPosition,
  isInForecastWindow,
  type Start,
  type Venue,
} from '@debei/core/weather/coverage';
import { headlineKey } from '@debei/core/weather/snapshot';
import { createContext, useMemo, type ReactNode } from 'react';
import { dateKey, useWeatherChipsQuery, type ChipRequest } from '@/api/weather';
import { useNow } from '@/hooks/useNow';
import { useFreshForecasts } from './useFreshForecasts';

export type ChipEvent = EventDate & Start & Venue;
/** An item of the calendar, or an event's card. */
type Listed = ChipEvent | (Omit<ChipEvent, 'eventId'> & { id: string });

/** For each `dateKey`, the request that brings its forecast. */
export const ChipRequests = createContext<ReadonlyMap<string, ChipRequest[]>>(new Map());

export function chipKey(event: Start & Venue): string | null {
  const position = forecastPosition(event);
  return position && headlineKey(position, event);
}

function requestFor(events: readonly Listed[]): ChipRequest[] {
  const chips = events.flatMap((event) => {
    const eventKey = chipKey(event);
    const eventId = 'eventId' in event ? event.eventId : event.id;
    return eventKey ? { eventId, occurrenceDate: event.occurrenceDate, eventKey } : [];
  });
  // Requests are stored, and a list's own order may tell how far each event is from the device.
  return chips.sort((a, b) => dateKey(a).localeCompare(dateKey(b)));
}

interface Props {
  /** As an infinite query holds them. */
  pages: readonly { items: readonly Listed[] }[] | undefined;
  children: ReactNode;
}

/** Loads the chips of a list with one request a page, however its rows come and go. */
export function WeatherChips({ pages, children }: Props) {
  const now = toInstant(useNow(MINUTE));
  const { batches, requests } = useMemo(() => {
    const batches = (pages ?? [])
      .flatMap(({ items }) => chunksOf(items, LIMITS.page))
      .map((events) => ({ events, request: requestFor(events) }));
    const entries = batches.flatMap(({ request }) =>
      request.map((chip) => [dateKey(chip), request] as const),
    );
    return { batches, requests: new Map(entries) };
  }, [pages]);
  const hasForecast = (event: Listed): boolean =>
    forecastPosition(event) !== null && isInForecastWindow(event, now);

  return (
    <ChipRequests value={requests}>
      {batches.map(
        ({ events, request }, index) =>
          events.some(hasForecast) && <KeptFresh key={index} request={request} />,
      )}
      {children}
    </ChipRequests>
  );
}

function KeptFresh({ request }: { request: ChipRequest[] }) {
  useFreshForecasts(useWeatherChipsQuery(request));
  return null;
}
