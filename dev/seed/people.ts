/** Made-up members. */
import { townNamed } from '@debei/core/region/towns';
import type { Instant } from '@debei/core/time';
import { newUser } from '@debei/server/features/accounts/new-user';
import type { UserRow } from '@debei/server/features/accounts/tables';
import { hashPassword } from '@debei/server/features/sign-in/passwords';

export const PASSWORD = 'saarschleife';
export const LOGINS = [
  { email: 'nele@example.org', about: 'a member with friends, groups, plans and chats' },
  { email: 'jonas@example.org', about: 'her friend, who hosts a weekly game' },
  { email: 'finn@example.org', about: 'new in town, with no friends here yet' },
  { email: 'carla@example.org', about: 'the curator' },
] as const;

const CROWD =
  'Alex Amira Ben Charlotte David Elif Emil Frieda Hanna Ida Jan Julie Karim Kim Lotte Luc Matteo Mia Noah Olga Paul Pia Rosa Sven Tom Ute Vera Yusuf Zoe';

export type People = Awaited<ReturnType<typeof madeUpPeople>>;

export async function madeUpPeople(now: Instant) {
  const passwordHash = await hashPassword(PASSWORD);
  const person = (
    displayName: string,
    homeTown: string,
    fields: Partial<UserRow> = {},
  ): UserRow => ({
    ...newUser(`${displayName.toLowerCase()}@example.org`, 'de', now),
    displayName,
    username: displayName.toLowerCase(),
    passwordHash,
    homeTown,
    homeLat: townNamed(homeTown)?.lat ?? null,
    homeLng: townNamed(homeTown)?.lng ?? null,
    personalise: true,
    setupDone: true,
    ...fields,
  });
  return {
    cast: {
      nele: person('Nele', 'Saarbrücken', { interests: ['concert', 'games', 'sport'] }),
      jonas: person('Jonas', 'Saarbrücken', { interests: ['sport', 'food'] }),
      mara: person('Mara', 'Völklingen', { interests: ['games', 'theatre'] }),
      lea: person('Lea', 'St. Ingbert', { username: 'lea_igb' }),
      samir: person('Samir', 'Saarlouis', { username: 'samir66' }),
      theo: person('Theo', 'Homburg'),
      finn: person('Finn', 'Merzig', { personalise: false }),
      spammer: person('Gewinnspiel24', 'Saarbrücken'),
      carla: person('Carla', 'Saarbrücken', { role: 'curator' }),
    },
    crowd: CROWD.split(' ').map((name, index) =>
      person(name, 'Saarbrücken', { interests: index % 2 ? ['games', 'concert'] : ['sport'] }),
    ),
  };
}
