import type { EventDetail } from '@debei/core/schemas/event';
import type { Person } from '@debei/core/schemas/user';
import { ANSWERS, type Answer } from '@debei/core/vocabulary';

interface GuestSection {
  name: Answer | 'unanswered';
  /** Those whose names the viewer may see; `total` counts all. */
  people: Person[];
  total: number;
}

export type GuestItem =
  | ({ type: 'heading' } & GuestSection)
  | { type: 'person'; person: Person; isFirst: boolean; isLast: boolean };

/** The guest list as one flat run of headings and people. */
export function guestItems({ attendees, unanswered, counts }: EventDetail): GuestItem[] {
  const sections: GuestSection[] = [
    ...ANSWERS.map((name) => ({
      name,
      people: attendees.filter(({ answer }) => answer === name),
      total: counts[name],
    })),
    { name: 'unanswered', people: unanswered, total: unanswered.length },
  ];
  return sections
    .filter(({ total }) => total > 0)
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
