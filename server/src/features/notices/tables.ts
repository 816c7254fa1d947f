import type { PushToken } from '@debei/core/schemas/push';

export interface DeviceRow extends PushToken {
  userId: string;
  sessionId: string;
}

declare module '../../platform/db/database' {
  interface Database {
    devices: DeviceRow;
  }
}
