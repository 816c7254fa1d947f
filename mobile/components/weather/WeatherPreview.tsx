import type { Position } from '@debei/core/distance';
import type { Instant } from '@debei/core/time';
import type { Outing, Start } from '@debei/core/weather/coverage';
import { roundPosition } from '@debei/core/weather/snapshot';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWeatherPreviewQuery, weatherApi } from '@/api/weather';
import { Text } from '@/components/ui/Text';
import { useDebounced } from '@/hooks/useDebounced';
import { ForecastPanel } from './ForecastPanel';
import { useForecastPhase } from './useForecastPhase';
import { useWeekForecast } from './useWeekForecast';

const SETTLE_MS = 400;

interface Props {
  position: Position | null;
  startAt: Instant | null;
  endAt: Instant | null;
  allDay?: boolean;
}

/** The forecast for what a form holds, as soon as that is a place and a time. */
export function WeatherPreview({ position, startAt, endAt, allDay = false }: Props) {
  const phase = useForecastPhase(startAt ? { startAt, allDay } : null);
  if (!position || !startAt || phase === 'over') return null;
  if (phase === 'early') return <TooEarly position={position} start={{ startAt, allDay }} />;
  return (
    <DraftForecast
      {...roundPosition(position)}
      startAt={startAt}
      // A wrong end is the form's to point out, and no reason to withhold the forecast.
      endAt={endAt && endAt > startAt ? endAt : null}
      allDay={allDay}
    />
  );
}

function TooEarly({ position, start }: { position: Position; start: Start }) {
  const { t } = useTranslation();
  if (useWeekForecast(position, start).isSwitchedOff) return null;
  return (
    <Text variant="small" color="softInk">
      {t('weather.tooEarly')}
    </Text>
  );
}

function DraftForecast({ lat, lng, startAt, endAt, allDay }: Outing) {
  const draft = useMemo(
    () => ({ lat, lng, startAt, endAt, allDay }),
    [lat, lng, startAt, endAt, allDay],
  );
  const query = useWeatherPreviewQuery(useDebounced(draft, SETTLE_MS));
  const ask = weatherApi.usePrefetch('weatherPreview', { force: true });
  return (
    <ForecastPanel query={query} outing={draft} onRetry={() => ask({ ...draft, retry: true })} />
  );
}
