import type { deviceStores } from '@debei/server/features/devices/stores';
import type { MemoryDb } from './memory-db';

export function memoryDeviceStores(db: MemoryDb): ReturnType<typeof deviceStores> {
  const sessions = db.table('sessions');
  const devices = db.table('devices').references('sessionId', sessions);
  const pushKeys = db.table('pushKeys');

  return {
    devices: {
      async put(device) {
        if (sessions.find({ id: device.sessionId }).length === 0) return;
        devices.remove({ token: device.token });
        devices.remove({ sessionId: device.sessionId });
        devices.insert([device]);
      },
      ofUsers: async (userId) => devices.find({ userId }),
      remove: async (token) => void devices.remove({ token }),
    },
    pushKeys: {
      get: async () => pushKeys.find({})[0],
      async offer(keys) {
        const [standing] = pushKeys.find({});
        if (!standing) pushKeys.insert([keys]);
        return standing ?? keys;
      },
    },
  };
}
