import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { TIGHT_FONT_SCALE, type } from '@/theme/tokens';

interface Props extends NativeTextProps {
  variant?: keyof typeof type;
  color?: ColorName;
  weight?: 'regular' | 'semibold' | 'bold';
  align?: 'center' | 'right';
  /** Makes it a heading of this rank for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'ink',
  weight,
  align,
  level,
  style,
  ...rest
}: Props) {
  const { colors, fonts } = useTheme();
  const isLargeAlready = type[variant].fontSize > type.heading.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isLargeAlready ? TIGHT_FONT_SCALE : 2}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        styles[variant],
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create(type);
