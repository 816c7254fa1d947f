/** Where a shared link leads, from the server's pages and from the app alike. */
import type { Errand } from '../schemas/auth';
import { ANSWERS, type Answer } from '../vocabulary';

/** Messengers often take the punctuation after a link for a part of it. */
export const linkTokenIn = (segment: string): string | null =>
  /^[A-Za-z0-9]{22}(?![A-Za-z0-9])/.exec(segment)?.[0] ?? null;

/** With `answer`, a member who has not answered yet gets that one in place of going. */
export const linkPath = (token: string, answer?: Answer | null): string =>
  `/i/${encodeURIComponent(token)}${answer ? `?answer=${answer}` : ''}`;

export const groupLinkPath = (token: string): string => `/g/${token}`;

/** The link of the group that signing in will join. */
export const groupTokenOf = ({ next }: Errand): string | null =>
  next?.startsWith('/g/') ? linkTokenIn(next.slice('/g/'.length)) : null;

export const installedAppUrl = (token: string): string => `debei://i/${token}`;

/** An event's plain address. Opening it answers nothing. */
export const eventPath = (id: string, day?: string | null): string =>
  day ? `/events/${id}?date=${day}` : `/events/${id}`;

/** Browsers read a second slash, or a backslash in its place, as the start of another host. */
export const isAppPath = (path: string): boolean => /^\/(?![/\\])[!-~]{0,500}$/.test(path);

/** The address holds the errand, so that it comes along into another browser. */
export function signInPath({ inviteToken, eventId, occurrenceDate, answer, next }: Errand): string {
  const params = { invite: inviteToken, event: eventId, date: occurrenceDate, answer, next };
  const query = Object.entries(params)
    .flatMap(([name, value]) => (value ? `${name}=${encodeURIComponent(value)}` : []))
    .join('&');
  return query ? `/sign-in?${query}` : '/sign-in';
}

/** Reads back what `signInPath` wrote, without the parts that make no sense. */
export function errandIn(params: Partial<Record<string, string | string[]>>): Errand {
  const { invite, event, date, answer, next } = Object.fromEntries(
    Object.entries(params).map(([name, value]) => [name, [value].flat()[0] || undefined]),
  );
  return {
    inviteToken: invite,
    eventId: event,
    occurrenceDate: date,
    answer: ANSWERS.find((known) => known === answer),
    next: next && isAppPath(next) ? next : undefined,
  };
}
