import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  subtitle?: string | null;
  icon?: LucideIcon;
  /** An avatar or picture in place of the icon. */
  leading?: ReactNode;
  danger?: boolean;
  /** Further lines between title and subtitle. */
  children?: ReactNode;
}

/** The picture and words that every kind of row starts with. */
export function RowContent({ title, subtitle, icon, leading, danger, children }: RowContentProps) {
  return (
    <>
      {icon ? <IconTile icon={icon} tone={danger ? 'danger' : 'accent'} /> : leading}
      <View style={rowStyles.words}>
        <Text variant="strong" color={danger ? 'danger' : 'ink'} numberOfLines={3}>
          {title}
        </Text>
        {children}
        {subtitle ? (
          <Text variant="small" color="softInk">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
});
