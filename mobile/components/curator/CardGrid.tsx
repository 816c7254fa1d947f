import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { useWideDesk } from './useWideDesk';

interface Props {
  children: ReactNode;
  columns?: number;
  /** Makes the cards of a row equally high. Each must set its own width. */
  even?: boolean;
}

/** Cards under each other on a phone, and side by side on a laptop. */
export function CardGrid({ children, columns = 3, even }: Props) {
  const width = `${useWideDesk() ? 99.99 / columns : 100}%` as const;
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((card) => (
          <View key={card.key} style={[styles.cell, even && styles.even, { width }]}>
            {card}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
  even: { flexDirection: 'row' },
});
