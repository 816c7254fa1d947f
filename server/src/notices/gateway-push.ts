import type { Log } from '../log';
import type { ServerSettings } from '../settings';
import type { Stores } from '../stores';
import type { PushSender } from './push-sender';

export function createGatewayPush(
  _settings: ServerSettings,
  _stores: Stores,
  log: Log,
): PushSender {
  log.info('No pushes are sent');
  return { send: async () => {}, registerToken: async () => {} };
}
