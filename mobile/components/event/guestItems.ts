import type { EventDetail } from '@debei/core/schemas/event';
import type { Person } from '@debei/core/schemas/user';
import type { Answer } from '@debei/core/vocabulary';
import { isVoting, silentGuests } from '@/components/plans/standing';

interface GuestSection {
  name: Answer | 'waiting' | 'unanswered';
  /** Those whose names the viewer may see; `total` counts all, where that is known. */
  people: Person[];
  total: number | null;
}

export type GuestItem =
  | ({ type: 'heading' } & GuestSection)
  | { type: 'person'; person: Person; isFirst: boolean; isLast: boolean };

/** The guest list as one flat run of headings and people. Those who voted in a poll are in its grid. */
export function guestItems(event: EventDetail, hasMore: boolean): GuestItem[] {
  const { attendees, counts } = event;
  const whoSaid = (name: Answer): GuestSection => ({
    name,
    people: attendees.filter(({ answer, waitingPlace }) => answer === name && !waitingPlace),
    total: counts[name],
  });
  const line = attendees
    .filter(({ waitingPlace }) => waitingPlace)
    .sort((a, b) => Number(a.waitingPlace) - Number(b.waitingPlace));
  const waiting: GuestSection = { name: 'waiting', people: line, total: event.waitingCount };
  const silent = silentGuests(event);
  const sections: GuestSection[] = [
    ...(isVoting(event) ? [] : [whoSaid('going'), waiting, whoSaid('maybe'), whoSaid('no')]),
    { name: 'unanswered', people: silent, total: event.guestsCursor ? null : silent.length },
  ];
  // The list ends where the next page goes on, or that page's rows would land above the reader.
  const latest = event.unanswered.at(-1) ?? attendees.at(-1);
  const growing = sections.findIndex(({ people }) => latest && people.includes(latest));
  return sections
    .slice(0, hasMore && growing >= 0 ? growing + 1 : undefined)
    .filter(({ total, people }) => (total ?? people.length) > 0)
    .flatMap((section): GuestItem[] => [
      { type: 'heading', ...section },
      ...section.people.map((person, index, { length }): GuestItem => ({
        type: 'person',
        person,
        isFirst: index === 0,
        isLast: index === length - 1,
      })),
    ]);
}
