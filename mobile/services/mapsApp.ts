import { Linking, Platform } from 'react-native';
import { mapsAddress } from './mapsAddress';
import type { MapsAppService } from './types';

export const mapsApp: MapsAppService = {
  async show(spot) {
    await Linking.openURL(mapsAddress(spot, Platform.OS === 'ios'));
  },
};
