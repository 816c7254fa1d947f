import type { Position } from '@debei/core/distance';
import type { Conditions } from '@debei/core/schemas/weather';
import { atLocal, timeOf, type Day } from '@debei/core/time';
import { headlineHour, type Start } from '@debei/core/weather/coverage';
import { roundPosition, snapshotKey } from '@debei/core/weather/snapshot';
import { skipToken } from '@reduxjs/toolkit/query';
import { useWeatherWeekQuery } from '@/api/weather';
import { useDebounced } from '@/hooks/useDebounced';
import { useFreshForecasts } from './useFreshForecasts';

interface WeekForecast {
  /** What the weather would be if the start were moved to another of the coming days. */
  forecastOn: (day: Day) => Conditions | undefined;
  /** The server has no weather source, so no forecast will ever come. */
  isSwitchedOff: boolean;
}

export function useWeekForecast(position: Position | null, start: Start): WeekForecast {
  const time = useDebounced(timeOf(headlineHour(start)));
  const query = useWeatherWeekQuery(position ? { ...roundPosition(position), time } : skipToken);
  const forecasts = useFreshForecasts(query);
  return {
    isSwitchedOff: query.data?.outage === 'permanent',
    forecastOn(day) {
      const key = position && snapshotKey(position, atLocal(day, time));
      return forecasts.find(({ eventKey }) => eventKey === key);
    },
  };
}
