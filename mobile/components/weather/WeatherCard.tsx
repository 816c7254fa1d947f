import type { EventDetail } from '@debei/core/schemas/event';
import type { EventDate } from '@debei/core/schemas/weather';
import { forecastPosition, type Outing } from '@debei/core/weather/coverage';
import { useEventWeatherQuery, weatherApi } from '@/api/weather';
import { ForecastPanel } from './ForecastPanel';
import { useForecastPhase } from './useForecastPhase';

interface Props {
  event: Pick<EventDetail, 'id' | 'lat' | 'lng' | 'status' | 'allDay' | 'occurrence'>;
}

/** The forecast for the date being viewed. It loads by itself, and is absent where there is none. */
export function WeatherCard({ event }: Props) {
  const date = { ...event.occurrence, allDay: event.allDay };
  const position = forecastPosition(event);
  const isInWindow = useForecastPhase(date) === 'open';
  return position && isInWindow ? (
    <DateForecast eventId={event.id} {...date} {...position} />
  ) : null;
}

function DateForecast(date: EventDate & Outing) {
  const query = useEventWeatherQuery(date);
  const ask = weatherApi.usePrefetch('eventWeather', { force: true });
  return (
    <ForecastPanel query={query} outing={date} onRetry={() => ask({ ...date, retry: true })} />
  );
}
