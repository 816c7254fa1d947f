import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** A line of a card, after the icon that says what it is about. */
export function Fact({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View style={styles.fact}>
      <Icon icon={icon} size={18} color="accent" />
      <Text variant="small" selectable style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1, minWidth: 0 },
});
