import { adjacentMonth, daysOf, firstOfMonth, gridOf } from '@debei/core/calendar/days';
import { addDays, type Day } from '@debei/core/time';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useRoom } from '@/hooks/useRoom';
import { themedStyles } from '@/theme/themedStyles';
import { TIGHT_FONT_SCALE } from '@/theme/tokens';
import { MonthGrid } from './MonthGrid';
import { useFold } from './useFold';
import type { DayContent } from './useMonth';

const QUIET = { variant: 'plain', color: 'softInk' } as const;

interface Props {
  selected: Day;
  days: ReadonlyMap<Day, DayContent>;
  onSelect: (day: Day) => void;
}

/** The selected day's week, which unfolds to its month. */
export function MonthCard({ selected, days, onSelect }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { isTall, isWide } = useRoom();
  const [isOpen, setOpen] = useState(false);
  const grid = daysOf(gridOf(selected));
  const view = isOpen ? 'month' : 'week';

  function dayAfterStep(direction: -1 | 1): Day {
    if (!isOpen) return addDays(selected, 7 * direction);
    const month = adjacentMonth(selected, direction);
    return month === firstOfMonth(format.today) ? format.today : month;
  }

  const { gesture, step, isDragging, windowStyle, gridStyle } = useFold({
    weeks: grid.length / 7,
    week: Math.floor(grid.indexOf(selected) / 7),
    isOpen,
    onOpenChange: setOpen,
    onStep: (direction) => onSelect(dayAfterStep(direction)),
  });

  function pick(day: Day): void {
    if (isDragging()) return;
    onSelect(day);
    // On a small phone the month leaves no room for the day that was just asked for.
    if (!isTall) setOpen(false);
  }

  return (
    <GestureHandlerRootView style={[styles.frame, !isWide && styles.narrow]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} testID="month">
          <Card flush style={isWide && styles.inset}>
            <View aria-hidden style={styles.weekdays}>
              {grid.slice(0, 7).map((day) => (
                <Text
                  key={day}
                  variant="small"
                  color="softInk"
                  align="center"
                  maxFontSizeMultiplier={TIGHT_FONT_SCALE}
                  style={styles.fill}
                >
                  {format.shortWeekday(day)}
                </Text>
              ))}
            </View>
            <Animated.View style={[styles.window, windowStyle]}>
              <Animated.View style={[styles.grid, gridStyle]}>
                <MonthGrid selected={selected} days={days} isOpen={isOpen} onSelect={pick} />
              </Animated.View>
            </Animated.View>
            <View style={styles.controls}>
              <IconButton
                {...QUIET}
                icon={ChevronLeft}
                label={t(`calendar.${view}.previous`)}
                onPress={() => isDragging() || step(-1)}
              />
              <IconButton
                {...QUIET}
                icon={isOpen ? ChevronUp : ChevronDown}
                label={t(`calendar.${view}.toggle`)}
                aria-expanded={isOpen}
                onPress={() => isDragging() || setOpen(!isOpen)}
                style={styles.fill}
              />
              <IconButton
                {...QUIET}
                icon={ChevronRight}
                label={t(`calendar.${view}.next`)}
                onPress={() => isDragging() || step(1)}
              />
            </View>
          </Card>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles(({ space }) => ({
  frame: { paddingHorizontal: space.gutter, paddingTop: 2, paddingBottom: space.sm },
  // Seven full-size targets need all but 12 of the narrowest phone's 320 points.
  narrow: { paddingHorizontal: 6 },
  inset: { paddingHorizontal: space.xs },
  weekdays: { flexDirection: 'row', paddingTop: space.md, paddingBottom: space.xs },
  fill: { flex: 1 },
  window: { overflow: 'hidden' },
  grid: { position: 'absolute', top: 0, left: 0, right: 0 },
  controls: { flexDirection: 'row', marginTop: -space.sm, paddingHorizontal: 3 },
}));
