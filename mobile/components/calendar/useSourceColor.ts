import type { Source } from '@debei/core/calendar/days';
import { useCallback } from 'react';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

const SOURCE_COLORS: Record<Source, ColorName> = { own: 'ink', friends: 'grey', public: 'accent' };

/** An item's colour: its group's if it has one, else its source's. */
export function useSourceColor(): (item: { source: Source; color?: string | null }) => string {
  const { colors, groupColor } = useTheme();
  return useCallback(
    ({ source, color }) => (color ? groupColor(color) : colors[SOURCE_COLORS[source]]),
    [colors, groupColor],
  );
}
