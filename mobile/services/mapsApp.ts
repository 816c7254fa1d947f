import { Linking, Platform } from 'react-native';
import type { MapsAppService } from './types';

// Android reads brackets as the bounds of a label.
const encode = (text: string): string =>
  encodeURIComponent(text).replaceAll('(', '%28').replaceAll(')', '%29');

export const mapsApp: MapsAppService = {
  /** Where we know only the town, the maps app looks the address up near it. */
  async show({ lat, lng, label, approximate }) {
    const position = `${lat},${lng}`;
    const name = encode(label);
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `maps://?q=${name}&${approximate ? 'sll' : 'll'}=${position}`
        : `geo:${position}?q=${approximate ? name : `${position}(${name})`}`,
    );
  },
};
