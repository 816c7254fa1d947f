import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { BricolageGrotesque_800ExtraBold } from '@expo-google-fonts/bricolage-grotesque/800ExtraBold';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { fonts } from './tokens';

/** By family. In the browser each is an address. */
export const fontFiles = {
  [fonts.regular]: Figtree_400Regular,
  [fonts.semibold]: Figtree_600SemiBold,
  [fonts.bold]: Figtree_700Bold,
  [fonts.heading]: BricolageGrotesque_700Bold,
  [fonts.title]: BricolageGrotesque_800ExtraBold,
};
