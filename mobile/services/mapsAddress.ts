import type { MapsSpot } from './types';

// Android reads brackets as the bounds of a label.
const encode = (text: string): string =>
  encodeURIComponent(text).replaceAll('(', '%28').replaceAll(')', '%29');

/** Where we know only the town, the maps app looks the address up near it. */
export function mapsAddress({ lat, lng, label, approximate }: MapsSpot, isApple: boolean): string {
  const position = `${lat},${lng}`;
  const name = encode(label);
  return isApple
    ? `maps://?q=${name}&${approximate ? 'sll' : 'll'}=${position}`
    : `geo:${position}?q=${approximate ? name : `${position}(${name})`}`;
}
