import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
}

export function TabHeader({ title, subtitle, actions }: Props) {
  return (
    <View style={styles.header}>
      <View style={styles.words}>
        <Text variant="title" level={1}>
          {title}
        </Text>
        {subtitle}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  words: { flex: 1 },
});
