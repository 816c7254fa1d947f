import type { Feature } from '../../platform/feature';
import type { Write } from '../../platform/write';
import { accountDeleted, accountSuspended } from '../accounts/hooks';
import { personalRows } from '../accounts/personal-rows';
import { availabilityRoutes } from './routes';
import { availabilityStores } from './stores';

const clear = ({ stores }: Write, { userId }: { userId: string }): Promise<void> =>
  stores.availability.remove(userId);

export const availabilityFeature: Feature = {
  stores: availabilityStores,
  routes: availabilityRoutes,
  reactions: [accountDeleted.on(clear), accountSuspended.on(clear)],
  personalData: {
    'availability.userId': {
      availability: personalRows('availability', 'userId', ['from', 'to', 'mood', 'note']),
    },
  },
};
