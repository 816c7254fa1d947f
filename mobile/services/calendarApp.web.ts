import type { CalendarAppService } from './types';

export const calendarApp: CalendarAppService = {};
