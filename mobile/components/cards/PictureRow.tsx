import type { Category, PlaceType } from '@debei/core/vocabulary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/theme/tokens';

interface Props {
  picture: { seed: string } & ({ category: Category } | { placeType: PlaceType });
  onPress: () => void;
  /** A button at the right, outside the row's own target. */
  trailing?: ReactNode;
  testID: string;
  children: ReactNode;
}

/** The row of an event or a place: its picture at the left, then its words. */
export function PictureRow({ picture, onPress, trailing, testID, children }: Props) {
  return (
    <Card compact style={styles.card}>
      <Touchable testID={testID} onPress={onPress} style={styles.target}>
        <Artwork {...picture} style={styles.picture} />
        <View style={[styles.words, Boolean(trailing) && styles.beforeTrailing]}>{children}</View>
      </Touchable>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  target: { flex: 1, flexDirection: 'row', borderRadius: radius.row },
  picture: {
    width: '27%',
    maxWidth: 100,
    minHeight: 100,
    borderTopLeftRadius: radius.row,
    borderBottomLeftRadius: radius.row,
  },
  words: { flex: 1, justifyContent: 'center', padding: space.md },
  beforeTrailing: { paddingRight: 0 },
  trailing: { justifyContent: 'center', paddingRight: space.xs },
});
