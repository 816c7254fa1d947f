import type { Instant } from '@debei/core/time';
import type { Locale } from '@debei/core/vocabulary';
import { randomInt, randomUUID } from 'node:crypto';
import type { UserRow } from './tables';

/** Names start neutral: an e-mail address often holds a name that its owner did not offer. */
export function newUser(email: string, locale: Locale, now: Instant): UserRow {
  const number = randomInt(10_000_000, 100_000_000);
  return {
    id: randomUUID(),
    email,
    passwordHash: null,
    displayName: `${locale === 'de' ? 'Gast' : 'Guest'} ${number % 1000}`,
    username: `gast${number}`,
    avatarId: null,
    interests: [],
    personalise: false,
    locationMode: 'home',
    homeTown: null,
    homeLat: null,
    homeLng: null,
    locale,
    role: 'member',
    notifications: {
      chat: true,
      invitations: true,
      friendRequests: true,
      changes: true,
      reminders: true,
      answers: true,
      desk: true,
      push: true,
      mail: true,
    },
    setupDone: false,
    createdAt: now,
    suspendedAt: null,
    deletionRequestedAt: null,
  };
}
