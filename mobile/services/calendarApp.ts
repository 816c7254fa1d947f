import { atLocal, dayOf, effectiveEnd, lastDayOf, REGION_ZONE } from '@debei/core/time';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { CalendarAppService } from './types';

/** Calendars differ on the zone of a whole day and on whether its end counts. At noon they agree. */
const NOON = '12:00';

export const calendarApp: CalendarAppService = {
  async add({ startAt, endAt, ...entry }) {
    const date = { startAt, endAt };
    const times = entry.allDay
      ? { startDate: atLocal(dayOf(startAt), NOON), endDate: atLocal(lastDayOf(date), NOON) }
      : { startDate: startAt, endDate: effectiveEnd(date), timeZone: REGION_ZONE };
    // Everywhere else the system's form needs no permission.
    if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17)
      await requestCalendarPermissionsAsync();
    await createEventInCalendarAsync({ ...entry, ...times });
  },
};
