import { positionOf } from '@debei/core/distance';
import { isFarFromRegion, nearestTown, townNamed } from '@debei/core/region/towns';
import { user as userSchema, type User, type UserChanges } from '@debei/core/schemas/user';
import type { Context, Parts } from '../context';
import { invalidInput, Refusal } from '../refusal';
import type { Stores } from '../stores';
import { announceProfile } from './announce-profile';
import { presentPerson } from './people';
import type { UserRow } from './tables';

/** The schema leaves out every column that it does not name, such as the password's hash. */
export const presentUser = (ctx: Pick<Parts, 'settings'>, row: UserRow): User =>
  userSchema.parse({ ...row, ...presentPerson(ctx, row), hasPassword: row.passwordHash !== null });

/** An account can be deleted while one of its requests is under way. */
function stillThere(row: UserRow | undefined): UserRow & { email: string } {
  if (!row?.email) throw new Refusal('unauthorized');
  return { ...row, email: row.email };
}

export const requireUser = async (
  stores: Stores,
  id: string,
): Promise<UserRow & { email: string }> => stillThere((await stores.users.byIds([id]))[0]);

export const lockUser = async (stores: Stores, id: string): Promise<UserRow & { email: string }> =>
  stillThere(await stores.users.lock(id));

type Home = Pick<UserRow, 'homeTown' | 'homeLat' | 'homeLng'>;

/** Home is given as a town or as a position, and the other follows from it. */
function homeFrom({ homeTown, homeLat, homeLng }: UserChanges): Home | undefined {
  if ([homeTown, homeLat, homeLng].every((value) => value === undefined)) return undefined;
  if (homeTown) {
    const town = townNamed(homeTown);
    if (!town) throw invalidInput({ homeTown: 'unknown_place' });
    return { homeTown: town.name, homeLat: town.lat, homeLng: town.lng };
  }
  const position = positionOf({ lat: homeLat ?? null, lng: homeLng ?? null });
  if (position) {
    const town = isFarFromRegion(position) ? null : nearestTown(position).name;
    return { homeTown: town, homeLat: position.lat, homeLng: position.lng };
  }
  if (typeof homeLat === 'number') throw invalidInput({ homeLng: 'required' });
  if (typeof homeLng === 'number') throw invalidInput({ homeLat: 'required' });
  return { homeTown: null, homeLat: null, homeLng: null };
}

export async function updateProfile(ctx: Context, id: string, changes: UserChanges): Promise<User> {
  const home = homeFrom(changes);
  const { before, saved } = await ctx.stores.transaction(async (stores) => {
    const before = await lockUser(stores, id);
    if (changes.username && !(await stores.users.rename(id, changes.username))) {
      throw new Refusal('username_taken', { fields: { username: 'taken' } });
    }
    const notifications = { ...before.notifications, ...changes.notifications };
    const saved = await stores.users.update(id, { ...changes, ...home, notifications });
    return { before, saved: stillThere(saved) };
  });
  if (saved.displayName !== before.displayName || saved.username !== before.username)
    await announceProfile(ctx, id);
  // The tab that asked for the sign-in mail is in Setup too.
  if (saved.setupDone !== before.setupDone) await ctx.live.markStale([id], { topic: 'me' });
  return presentUser(ctx, saved);
}
