import type { EventDetail } from '@debei/core/schemas/event';
import type { EnteredAnswer } from '@debei/core/schemas/event-input';
import type { Person } from '@debei/core/schemas/user';
import { firstName } from '@debei/core/text';
import { dayOf } from '@debei/core/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEnterAnswerMutation } from '@/api/plans';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useWrite } from '@/hooks/useWrite';
import { space } from '@/theme/tokens';
import { CompanionStepper } from './CompanionStepper';
import { isVoting } from './standing';
import { VoteButtons } from './VoteButtons';

/** Lets the host note a guest's answer for the date being viewed, or their votes in a poll. */
export function EnterAnswer({ event, person }: { event: EventDetail; person: Person }) {
  const { t } = useTranslation();
  const format = useFormat();
  const write = useWrite();
  const [enterAnswer] = useEnterAnswerMutation();
  const enter = (input: EnteredAnswer): void =>
    void write(() => enterAnswer({ id: event.id, userId: person.id, ...input }));

  const guest = event.attendees.find(({ id }) => id === person.id);
  const [dates, answers] = isVoting(event)
    ? [event.occurrences, event.voters.find(({ id }) => id === person.id)?.votes]
    : [[event.occurrence], [guest?.answer]];

  return (
    <Card compact>
      <View>
        <Text variant="strong">{t('plans.entry.title')}</Text>
        <Text variant="small" color="softInk">
          {t('plans.entry.text', { name: firstName(person.displayName) })}
        </Text>
      </View>
      {dates.map(({ occurrenceDate, startAt }, index) => (
        <View key={occurrenceDate} style={styles.row}>
          <Text style={styles.date}>{format.shortDate(dayOf(startAt))}</Text>
          <VoteButtons
            label={t('plans.entry.answerFor', { date: format.longDate(dayOf(startAt)) })}
            value={answers?.[index] ?? null}
            onChange={(answer) => enter({ answer, occurrenceDate })}
          />
        </View>
      ))}
      {!isVoting(event) && (
        <CompanionStepper
          event={event}
          guest={guest}
          onChange={(companions) =>
            enter({ answer: 'going', companions, occurrenceDate: event.occurrence.occurrenceDate })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  date: { flex: 1000 },
});
