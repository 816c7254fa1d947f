import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/theme/tokens';
import { Button, type Action } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  text?: string;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

/** Says why there is nothing to see, and what to do next. */
export function EmptyState({ icon, title, text, action, style }: Props) {
  return (
    <View style={[styles.empty, style]}>
      <IconTile icon={icon} size={72} />
      <View style={styles.words}>
        <Text variant="heading" level={2} align="center">
          {title}
        </Text>
        {text ? (
          <Text color="softInk" align="center">
            {text}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  words: { width: '100%', maxWidth: 320, gap: 6 },
  action: { minWidth: 200 },
});
