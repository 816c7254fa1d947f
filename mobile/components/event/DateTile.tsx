import type { EventDetail } from '@debei/core/schemas/event';
import { dayOf, type Day } from '@debei/core/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/theme/themedStyles';
import { TIGHT_FONT_SCALE } from '@/theme/tokens';
import { answerLooks, waitingLook } from './answerLooks';

export const TILE_WIDTH = 72;

interface Props {
  day: Day;
  /** Missing for a date that is skipped. */
  turnout?: EventDetail['occurrences'][number];
  capacity: number | null;
  selected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function DateTile({ day: usualDay, turnout, capacity, ...touch }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const answer = turnout?.myAnswer;
  const day = turnout ? dayOf(turnout.startAt) : usualDay;
  const waits = Boolean(turnout?.myWaitingPlace);
  const taken = format.number(turnout?.counts.going ?? 0);
  const going = capacity
    ? t('plans.places.taken', { taken, capacity })
    : t('event.turnout.going', { number: taken });
  const summary = turnout ? going : t('event.dates.skipped');
  const mine =
    answer &&
    t('event.answer.yours', {
      answer: t(waits ? 'plans.places.list' : `vocabulary.answer.${answer}`),
    });

  return (
    <Touchable
      {...touch}
      aria-label={[format.longDate(day), summary, mine].filter(Boolean).join(', ')}
      style={[styles.tile, touch.selected && styles.selected, !turnout && styles.skipped]}
    >
      <Text
        variant="caption"
        weight="bold"
        color={turnout ? 'accent' : 'softInk'}
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
      >
        {day !== usualDay && `${format.shortWeekday(day)} · `}
        {format.shortMonth(day).toUpperCase()}
      </Text>
      <View style={styles.day}>
        <Text
          variant="subtitle"
          color={turnout ? 'ink' : 'softInk'}
          style={!turnout && styles.struck}
        >
          {Number(day.slice(8))}
        </Text>
        {answer && (
          <Icon {...(waits ? waitingLook : answerLooks[answer])} size={16} strokeWidth={2.6} />
        )}
      </View>
      <Text
        variant="caption"
        color="softInk"
        align="center"
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
      >
        {summary}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  tile: {
    width: TILE_WIDTH,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderWidth: 2,
    borderColor: colors.ground,
    borderRadius: radius.control,
    backgroundColor: colors.ground,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  // It stays readable for guests, who cannot tap it.
  skipped: {
    opacity: 1,
    borderStyle: 'dashed',
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  day: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  struck: { textDecorationLine: 'line-through' },
}));
