import { Image } from 'react-native';
import logo from '@/assets/logo.png';

/** The mark on its tile. Decorative: the name stands beside it. */
export function Logo({ size = 84 }: { size?: number }) {
  return <Image aria-hidden source={logo} style={{ width: size, height: size }} />;
}
