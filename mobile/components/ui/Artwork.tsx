import type { Category, PlaceType } from '@debei/core/vocabulary';
import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { eventMotif, placeMotif } from '@/theme/subjectMotifs';
import { fractionOf, shiftHue } from '@/theme/variation';
import { Icon } from './Icon';

type Props = ({ category: Category } | { placeType: PlaceType }) & {
  /** An id, which moves the sun, shapes the hills and shifts the hue. */
  seed: string;
  /** A title or name may choose a closer motif, such as a football or a cake. */
  title?: string;
  iconSize?: number;
  /** Gives the picture its size and corners. */
  style?: StyleProp<ViewStyle>;
  /** Badges that lie on the picture. */
  children?: ReactNode;
};

/** What stands in for a picture: a gradient and an icon over a sun and hills. */
export const Artwork = memo(function Artwork({
  seed,
  title = '',
  iconSize = 40,
  style,
  children,
  ...subject
}: Props) {
  // Unique per picture: a browser paints nothing from a gradient of that id on a hidden screen.
  const skyId = `sky${useId().replace(/\W/g, '')}`;
  const { icon, gradient } =
    'category' in subject
      ? eventMotif(title, subject.category)
      : placeMotif(title, subject.placeType);
  const vary = (trait: string, from: number, to: number): number =>
    Math.round(from + fractionOf(trait + seed) * (to - from));
  const hue = vary('hue', -12, 12);
  const sunX = vary('sunX', 14, 88);
  const isLitFromRight = sunX > 40;
  const moonX = isLitFromRight ? vary('moonX', 8, 22) : vary('moonX', 78, 92);
  const swell = vary('swell', 9, 16) * (vary('side', 0, 1) ? 1 : -1);

  function hill(level: number): string {
    const left = vary(`left${level}`, level - 5, level + 5);
    const right = vary(`right${level}`, level - 6, level + 4);
    const crest = vary(`crest${level}`, 20, 42);
    return `M0 ${left}C${crest} ${left - swell} ${crest + 34} ${right + swell} 100 ${right}V100H0z`;
  }

  return (
    <View style={[styles.frame, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient
              id={skyId}
              x1={isLitFromRight ? 0 : 1}
              y1={1}
              x2={isLitFromRight ? 1 : 0}
              y2={0}
            >
              <Stop offset="0" stopColor={shiftHue(gradient[0], hue)} />
              <Stop offset="1" stopColor={shiftHue(gradient[1], hue)} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${skyId})`} />
          <Circle
            cx={`${sunX}%`}
            cy={`${vary('sunY', 14, 34)}%`}
            r={`${vary('sun', 21, 30)}%`}
            fill="white"
            opacity={0.2}
          />
          <Circle
            cx={`${moonX}%`}
            cy={`${vary('moonY', 22, 46)}%`}
            r={`${vary('moon', 7, 11)}%`}
            fill="white"
            opacity={0.13}
          />
        </Svg>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        >
          <Path d={hill(71)} fill="black" opacity={0.11} />
          <Path d={hill(85)} fill="black" opacity={0.16} />
        </Svg>
      </View>
      <Icon icon={icon} size={iconSize} color="onArtwork" strokeWidth={iconSize > 28 ? 1.6 : 2} />
      {children}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
