import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/theme/themedStyles';
import { placeNames, type PlacedName, type Scene } from './placeNames';

const WEIGHTS = { town: 'bold', pin: 'semibold', locality: 'regular', venue: 'regular' } as const;
const COLORS = { town: 'ink', pin: 'ink', locality: 'softInk', venue: 'accent' } as const;

const Name = memo(function Name({ text, kind }: Pick<PlacedName, 'text' | 'kind'>) {
  const styles = useStyles();
  return (
    <Text
      variant="caption"
      weight={WEIGHTS[kind]}
      color={COLORS[kind]}
      align="center"
      numberOfLines={1}
      allowFontScaling={false}
      style={styles.text}
    >
      {text}
    </Text>
  );
});

/** The lettering of the drawn map. */
export function Names(scene: Scene) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {placeNames(scene).map(({ key, text, kind, x, y, width, height }) => {
        const transform = [{ translateX: x - width / 2 }, { translateY: y - height / 2 }];
        return (
          <View key={key} style={[styles.name, { width, transform }]}>
            <Name text={text} kind={kind} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  layer: { pointerEvents: 'none' },
  name: { position: 'absolute' },
  text: { textShadowColor: colors.mapLand, textShadowRadius: 3, userSelect: 'none' },
}));
