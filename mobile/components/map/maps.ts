import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform } from 'react-native';
import { DrawnMiniMap } from './drawn/DrawnMiniMap';
import { DrawnPinMap } from './drawn/DrawnPinMap';
import { PlatformMiniMap } from './platform/PlatformMiniMap';
import { PlatformPinMap } from './platform/PlatformPinMap';
import type { Maps } from './types';

/** Android's map crashes an app that was built without a key. In Expo Go it stays black. */
const hasPlatformMap = (): boolean =>
  Platform.OS !== 'android' ||
  (Constants.executionEnvironment !== ExecutionEnvironment.StoreClient &&
    Constants.expoConfig?.extra?.hasAndroidMapsKey === true);

export const availableMaps = (): Maps =>
  hasPlatformMap()
    ? { PinMap: PlatformPinMap, MiniMap: PlatformMiniMap }
    : { PinMap: DrawnPinMap, MiniMap: DrawnMiniMap };
