import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cover, type Pictured } from '@/components/pictures/Cover';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/theme/tokens';

interface Props {
  subject: Pictured;
  /** The coloured line above the title. */
  kicker: string;
  kickerColor?: 'accent' | 'positive';
  marks?: { icon: LucideIcon; label: string }[];
  /** A tag in the upper right corner. */
  badge: ReactNode;
  title: string;
  onPress: () => void;
  testID: string;
  children: ReactNode;
}

/** The row of an event or a place: its picture at the left, then its words. */
export function PictureRow({
  subject,
  kicker,
  kickerColor = 'accent',
  marks,
  badge,
  title,
  onPress,
  testID,
  children,
}: Props) {
  return (
    <Card compact style={styles.card}>
      <Touchable testID={testID} onPress={onPress} style={styles.target}>
        <Cover subject={subject} style={styles.picture} />
        <View style={styles.words}>
          <View style={styles.top}>
            <View style={styles.lead}>
              <Text variant="label" weight="bold" color={kickerColor} style={styles.kicker}>
                {kicker}
              </Text>
              {marks?.map(({ icon, label }) => (
                <View key={label} role="img" aria-label={label}>
                  <Icon icon={icon} size={14} color={kickerColor} />
                </View>
              ))}
            </View>
            {badge}
          </View>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {children}
        </View>
      </Touchable>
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
  // As high as a badge, so that nothing moves when the forecast arrives.
  top: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  lead: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  kicker: { flexShrink: 1 },
});
