import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from './types';

const KEY = 'debei.token';
// Readable while the phone is locked, and never restored onto another device.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  load: () => SecureStore.getItemAsync(KEY, options),
  save: (token) =>
    token
      ? SecureStore.setItemAsync(KEY, token, options)
      : SecureStore.deleteItemAsync(KEY, options),
};
