import type { Device } from '../../platform/push/push-sender';
import type { PushKeys } from '../../platform/push/web-protocol';

export interface DeviceRow extends Device {
  /** A browser's is its endpoint. */
  token: string;
  userId: string;
}

declare module '../../platform/db/database' {
  interface Database {
    devices: DeviceRow;
    pushKeys: PushKeys;
  }
}
