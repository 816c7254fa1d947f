/** Puts people, places and events straight into the stores, for tests that are about something else. */
import type { Place } from '@debei/core/schemas/place';
import { DAY, plus } from '@debei/core/time';
import { GROUP_COLORS } from '@debei/core/vocabulary';
import { newUser } from '@debei/server/features/accounts/new-user';
import { startSession } from '@debei/server/features/accounts/sessions';
import type { UserRow } from '@debei/server/features/accounts/tables';
import { newEventRow } from '@debei/server/features/events/new-event';
import type { EventRow } from '@debei/server/features/events/tables';
import { atPlace } from '@debei/server/features/events/whereabouts';
import type { Parts } from '@debei/server/platform/context';
import { randomUUID } from 'node:crypto';
import { createClient } from './client';

type Someone = { id: string };

export function arrangeFor(url: string, { stores, clock }: Pick<Parts, 'stores' | 'clock'>) {
  const namesakes = new Map<string, number>();

  /** A signed-in member who has been through Setup, and a client that acts as them. */
  async function member(displayName = 'Member', fields: Partial<UserRow> = {}) {
    const name = displayName
      .toLowerCase()
      .replace(/[^a-z0-9]/g, '')
      .slice(0, 16);
    namesakes.set(name, (namesakes.get(name) ?? 0) + 1);
    const username = name + (namesakes.get(name) === 1 ? '' : `_${namesakes.get(name)}`);
    const user = {
      ...newUser(`${username}@example.org`, 'en', clock.now()),
      displayName,
      username,
      setupDone: true,
      ...fields,
    };
    await stores.users.add([user]);
    const token = await startSession({ stores, now: clock.now() }, user.id);
    return { ...user, token, ...createClient(url, token) };
  }

  async function publicEvents(list: (Partial<EventRow> & { place?: Place })[]) {
    const events = list.map(({ place, ...fields }) =>
      newEventRow(
        {
          title: 'Public event',
          startAt: plus(clock.now(), DAY),
          visibility: 'public',
          ...(place && atPlace(place)),
          ...fields,
        },
        clock.now(),
      ),
    );
    await stores.events.add(events);
    return events;
  }

  return {
    anonymous: createClient(url),
    member,
    curator: (displayName = 'Curator') => member(displayName, { role: 'curator' }),
    publicEvents,
    publicEvent: async (fields = {}) => (await publicEvents([fields]))[0],

    async place(fields: Partial<Place> = {}) {
      const place: Place = {
        id: randomUUID(),
        name: 'Alte Werft',
        type: 'club',
        address: 'Uferweg 1, 66111 Saarbrücken',
        town: 'Saarbrücken',
        lat: 49.235,
        lng: 6.997,
        note: null,
        website: null,
        picture: null,
        partner: false,
        approximate: false,
        ...fields,
      };
      await stores.places.add([place]);
      return place;
    },

    befriend: (person: Someone, ...others: Someone[]) =>
      stores.friendships.add(
        others.map(({ id }) => ({
          id: randomUUID(),
          requesterId: person.id,
          addresseeId: id,
          status: 'accepted',
          createdAt: clock.now(),
        })),
      ),

    async group(owner: Someone, members: Someone[] = [], fields = {}) {
      const group = {
        id: randomUUID(),
        name: 'Kickers',
        ownerId: owner.id,
        color: GROUP_COLORS.green,
        createdAt: clock.now(),
        ...fields,
      };
      await stores.groups.put([group]);
      await stores.groupMembers.add(
        [owner, ...members].map(({ id }) => ({
          groupId: group.id,
          userId: id,
          joinedAt: clock.now(),
        })),
      );
      return group;
    },
  };
}

export type Member = Awaited<ReturnType<ReturnType<typeof arrangeFor>['member']>>;
