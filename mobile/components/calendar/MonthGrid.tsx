import { daysOf, firstOfMonth, gridOf, SOURCES } from '@debei/core/calendar/days';
import { distinct } from '@debei/core/collections';
import { mondayOf, type Day } from '@debei/core/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { useFormat } from '@/hooks/useFormat';
import { DayCell, type Marking } from './DayCell';
import { isOff } from './useRowWords';
import type { DayContent } from './useMonth';
import { useSourceColor } from './useSourceColor';

const MONDAY = 1;
const DOTS_PER_SOURCE = 2;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** The month's name and the weekdays stay in place outside the grid while that slides. */
const NoHeader = () => null;

interface Props {
  selected: Day;
  days: ReadonlyMap<Day, DayContent>;
  isOpen: boolean;
  onSelect: (day: Day) => void;
}

export function MonthGrid({ selected, days, isOpen, onSelect }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const colorOf = useSourceColor();
  const month = firstOfMonth(selected);

  function markingOf(day: Day): Marking {
    const { items = [], publicCount = 0 } = days.get(day) ?? {};
    const present = SOURCES.flatMap((source) => {
      const listed = items.filter((item) => item.source === source && !isOff(item));
      const count = source === 'public' ? publicCount : listed.length;
      const colors = source === 'own' ? distinct(listed.map(colorOf)) : [colorOf({ source })];
      return count > 0 ? { source, count, colors: colors.slice(0, DOTS_PER_SOURCE) } : [];
    });
    const today = day === format.today;
    return {
      today,
      selected: day === selected,
      inactive: isOpen && firstOfMonth(day) !== month,
      disabled: !isOpen && mondayOf(day) !== mondayOf(selected),
      dots: present.flatMap(({ colors }) => colors.map((color) => ({ color }))),
      accessibilityLabel: [
        format.longDate(day),
        ...(today ? [t('common.today')] : []),
        ...present.map(({ source, count }) => t(`calendar.count.${source}`, { count })),
      ].join(', '),
    };
  }

  return (
    <Calendar
      // Changing the month in place would lag by a frame, and announce it in English.
      key={month}
      current={month}
      firstDay={MONDAY}
      disableMonthChange
      markedDates={Object.fromEntries(daysOf(gridOf(month)).map((day) => [day, markingOf(day)]))}
      onDayPress={({ dateString }) => onSelect(dateString)}
      customHeader={NoHeader}
      dayComponent={DayCell}
      theme={THEME}
      style={styles.grid}
    />
  );
}

const styles = StyleSheet.create({ grid: { paddingLeft: 0, paddingRight: 0 } });
