import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from './types';

// Readable while the phone is locked, and never restored onto another device.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorageAt = (key: string): TokenStorage => ({
  load: () => SecureStore.getItemAsync(key, options),
  save: (token) =>
    token
      ? SecureStore.setItemAsync(key, token, options)
      : SecureStore.deleteItemAsync(key, options),
});
