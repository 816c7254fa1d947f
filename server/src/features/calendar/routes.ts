import {
  calendar,
  calendarItem,
  calendarQuery,
  dayParams,
  openInvitation,
} from '@debei/core/schemas/calendar';
import { offsetQuery, pageOf, pageQuery } from '@debei/core/schemas/fields';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { listOpenInvitations } from './invitations';
import { getCalendar, listPublicDay } from './service';

export function calendarRoutes(api: Api, ctx: Context): void {
  api.get(
    '/calendar',
    {
      schema: {
        summary: 'Your own and your friends’ dates, and how many public ones each day has',
        querystring: calendarQuery,
        response: { 200: calendar },
      },
    },
    ({ viewer, query }) => getCalendar(ctx, viewer, query),
  );

  api.get(
    '/calendar/:day/public',
    {
      schema: {
        summary: 'A day’s public events, without those that your calendar lists',
        params: dayParams,
        querystring: pageQuery,
        response: { 200: pageOf(calendarItem) },
      },
    },
    ({ viewer, params, query }) => listPublicDay(ctx, viewer, params.day, query),
  );

  api.get(
    '/calendar/invitations',
    {
      schema: {
        summary: 'The invitations that wait for your answer',
        querystring: offsetQuery,
        response: { 200: pageOf(openInvitation) },
      },
    },
    ({ viewer, query }) => listOpenInvitations(ctx, viewer, query),
  );
}
