import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { space } from '@/theme/tokens';

type Props = Record<'no' | 'yes', ComponentProps<typeof Button>>;

export function ButtonPair({ no, yes }: Props) {
  return (
    <View style={styles.pair}>
      <Button variant="secondary" {...no} style={styles.button} />
      <Button {...yes} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
