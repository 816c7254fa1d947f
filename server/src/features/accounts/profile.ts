import { positionOf } from '@debei/core/distance';
import { isFarFromRegion, nearestTown, townNamed } from '@debei/core/region/towns';
import { user as userSchema, type User, type UserChanges } from '@debei/core/schemas/user';
import type { Context, Parts, Stores } from '../../platform/context';
import { invalidInput, Refusal } from '../../platform/refusal';
import { markStale } from '../../platform/write';
import { profileChanged } from './hooks';
import { presentPerson } from './people';
import type { UserRow } from './tables';
import { requireActive, write, type ActiveUser } from './write';

/** The schema leaves out every column that it does not name, such as the password's hash. */
export const presentUser = (ctx: Pick<Parts, 'settings'>, row: UserRow): User =>
  userSchema.parse({ ...row, ...presentPerson(ctx, row), hasPassword: row.passwordHash !== null });

export const requireUser = async (stores: Stores, id: string): Promise<ActiveUser> =>
  requireActive((await stores.users.byIds([id]))[0]);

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
  return write(ctx, { id }, async (tx, before) => {
    const { users } = tx.stores;
    if (changes.username && !(await users.rename(id, changes.username))) {
      throw new Refusal('username_taken', { fields: { username: 'taken' } });
    }
    const notifications = { ...before.notifications, ...changes.notifications };
    const saved = requireActive(await users.update(id, { ...changes, ...home, notifications }));
    if (saved.displayName !== before.displayName || saved.username !== before.username)
      await tx.raise(profileChanged, { userId: id });
    // Their other tabs and devices follow.
    markStale(tx, [id], { topic: 'me' });
    return presentUser(ctx, saved);
  });
}
