import type { Feature } from '../../platform/feature';
import { avatarRoutes } from './avatar-routes';
import { personalRows } from './personal-rows';
import { presentUser, requireUser } from './profile';
import { profileRoutes } from './profile-routes';
import { accountStores } from './stores';

export const accountsFeature: Feature = {
  stores: accountStores,
  async routes(api, ctx) {
    profileRoutes(api, ctx);
    await api.register(async (scope) => avatarRoutes(scope, ctx));
  },
  personalData: {
    'users.id': { profile: async (ctx, id) => presentUser(ctx, await requireUser(ctx.stores, id)) },
    'avatars.userId': {
      pictures: async ({ stores }, id) =>
        (await stores.users.rowsIn('avatars', 'userId', id)).map(
          ({ image }) => `data:image/jpeg;base64,${image.toString('base64')}`,
        ),
    },
    'sessions.userId': { sessions: personalRows('sessions', 'userId', ['createdAt']) },
    'presence.userId': 'Kept only while the app is open, and for some minutes after',
  },
};
