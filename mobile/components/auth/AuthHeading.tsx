import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { useRoom } from '@/hooks/useRoom';
import { space } from '@/theme/tokens';

interface Props {
  title: string;
  children: ReactNode;
}

export function AuthHeading({ title, children }: Props) {
  const { isTall } = useRoom();
  return (
    <View style={styles.heading}>
      {isTall && <Logo size={56} />}
      <Text variant="title" level={1} style={styles.title}>
        {title}
      </Text>
      <Text color="softInk">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.sm, paddingBottom: space.sm },
  title: { paddingTop: space.sm },
});
