import type { EventDetail } from '@debei/core/schemas/event';
import type { Person } from '@debei/core/schemas/user';
import type { Answer } from '@debei/core/vocabulary';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AvatarStack } from '@/components/ui/AvatarStack';
import { DateBadge } from '@/components/ui/DateBadge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { WeatherChip } from '@/components/weather/WeatherChip';
import type { ChipEvent } from '@/components/weather/WeatherChips';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/theme/themedStyles';
import { useOtherPlans } from './useOtherPlans';
import { useVoteWords } from './useVoteWords';
import { VoteButtons } from './VoteButtons';

interface Props {
  option: EventDetail['occurrences'][number] & ChipEvent;
  whoCan: Person[];
  isLeading: boolean;
  onVote: (answer: Answer) => void;
}

export function PollRow({ option, whoCan, isLeading, onVote }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const voteWords = useVoteWords();
  const { occurrenceDate: day, startAt, allDay } = option;
  const plans = useOtherPlans(option.eventId, option).map((plan) =>
    plan.allDay ? plan.title : `${plan.title} (${format.time(plan.startAt)})`,
  );

  return (
    <View role="listitem" style={[styles.row, isLeading && styles.leading]}>
      <View style={styles.top}>
        <View style={[styles.line, styles.summary]}>
          <DateBadge
            day={day}
            solid={isLeading}
            style={[styles.badge, !isLeading && styles.plainBadge]}
          />
          <View style={styles.when}>
            <Text variant="strong">
              {allDay ? format.weekday(day) : format.weekdayAndTime(startAt)}
            </Text>
            <WeatherChip {...option} />
          </View>
        </View>
        <VoteButtons
          label={t('plans.poll.yourVote', { date: format.longDate(day) })}
          value={option.myAnswer}
          onChange={onVote}
        />
      </View>
      <View style={styles.line}>
        {whoCan.length > 0 && <AvatarStack users={whoCan} max={4} />}
        <Text variant="small" color="softInk" style={styles.fill}>
          {voteWords(option.counts)}
        </Text>
        {isLeading && (
          <View style={styles.best}>
            <Icon icon={Star} size={14} color="accent" />
            <Text variant="label" color="accent">
              {t('plans.poll.best')}
            </Text>
          </View>
        )}
      </View>
      {plans.length > 0 && (
        <View style={styles.line}>
          <Icon icon={CalendarClock} size={16} color="accent" />
          <Text variant="small" style={styles.fill}>
            {t('plans.poll.clash', { plans: format.names(plans, plans.length, 2) })}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  row: {
    gap: 6,
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.row,
  },
  leading: { borderColor: colors.accentTint, backgroundColor: colors.accentTint },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  // It takes all spare room, so the buttons stretch only once they have a line of their own.
  summary: { flexGrow: 1000, flexBasis: 150, gap: space.md },
  badge: { minWidth: 48, minHeight: 50 },
  plainBadge: { backgroundColor: colors.ground },
  when: { flex: 1, alignItems: 'flex-start', gap: 2 },
  best: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  fill: { flex: 1 },
}));
