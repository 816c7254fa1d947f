import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { RECENT_FIX_MS, toPosition } from './fix';
import { toPermission } from './permission';
import type { LocationService } from './types';

export const location: LocationService = {
  permission: () => Location.getForegroundPermissionsAsync().then(toPermission),
  request: () => Location.requestForegroundPermissionsAsync().then(toPermission),
  recentFix: () =>
    Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS }).then(toPosition, () => null),
  freshFix: (timeoutMs) =>
    new Promise((resolve) => {
      const timeout = setTimeout(() => resolve(null), timeoutMs);
      void Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      })
        .then(toPosition, () => null)
        .then(resolve)
        .finally(() => clearTimeout(timeout));
    }),
  openSettings: () => Linking.openSettings(),
};
