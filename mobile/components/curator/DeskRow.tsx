import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cover, type Pictured } from '@/components/pictures/Cover';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/theme/tokens';

interface Props {
  subject: Pictured;
  kicker: string;
  kickerColor?: 'accent' | 'softInk' | 'danger';
  title: string;
  detail: string | null;
  onPress: () => void;
  /** Stands at the right, outside the row's own target. */
  trailing?: ReactNode;
}

/** Denser than the rows that members see: a curator goes through hundreds. */
export function DeskRow({
  subject,
  kicker,
  kickerColor = 'accent',
  title,
  detail,
  onPress,
  trailing,
}: Props) {
  return (
    <Card compact testID="desk-row" style={styles.card}>
      <Touchable onPress={onPress} style={styles.target}>
        <Cover subject={subject} iconSize={22} style={styles.picture} />
        <View style={styles.words}>
          <Text variant="caption" weight="bold" color={kickerColor}>
            {kicker}
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {detail ? (
            <Text variant="small" color="softInk" numberOfLines={1}>
              {detail}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: space.sm },
  target: { flex: 1, flexDirection: 'row', borderRadius: radius.row },
  picture: {
    width: 56,
    minHeight: 64,
    borderTopLeftRadius: radius.row,
    borderBottomLeftRadius: radius.row,
  },
  words: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
});
