import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import type { DayProps } from 'react-native-calendars/src/calendar/day';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/theme/colors';
import { themedStyles } from '@/theme/themedStyles';
import { TIGHT_FONT_SCALE } from '@/theme/tokens';

export const WEEK_HEIGHT = 52;
const DISC = 36;
const DOT = 6;

export type Marking = NonNullable<DayProps['marking']>;

function inkOf({ selected, today, inactive }: Marking): ColorName {
  if (selected) return 'onAccent';
  if (today) return 'accent';
  return inactive ? 'softInk' : 'ink';
}

/** Goes by its marking alone: the library's own "today" follows the phone's time zone. */
export function DayCell({
  date,
  marking = {},
  onPress,
}: Omit<DayProps, 'date'> & { date?: DateData }) {
  const styles = useStyles();
  const face = (
    <>
      <View style={[styles.disc, marking.today && styles.today, marking.selected && styles.chosen]}>
        <Text
          weight={marking.inactive ? 'regular' : 'bold'}
          color={inkOf(marking)}
          maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        >
          {date?.day}
        </Text>
      </View>
      <View style={styles.dots}>
        {marking.dots?.map(({ color }) => (
          <View key={color} testID="dot" style={[styles.dot, { backgroundColor: color }]} />
        ))}
      </View>
    </>
  );

  // A week that is folded away is drawn for the drag, but is out of reach for keys and readers.
  return marking.disabled ? (
    <View aria-hidden style={styles.cell}>
      {face}
    </View>
  ) : (
    <Touchable
      aria-label={marking.accessibilityLabel}
      selected={marking.selected}
      onPress={() => onPress?.(date)}
      style={styles.cell}
    >
      {face}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  cell: {
    alignSelf: 'stretch',
    height: WEEK_HEIGHT,
    alignItems: 'center',
    gap: 2,
    borderRadius: radius.chip,
    outlineOffset: -2,
  },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC / 2,
    backgroundColor: colors.surface,
  },
  today: { backgroundColor: colors.accentTint },
  chosen: { backgroundColor: colors.accent },
  dots: { flexDirection: 'row', gap: 3 },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2 },
}));
