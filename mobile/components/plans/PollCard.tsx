import { leadingOption } from '@debei/core/poll';
import type { EventDetail } from '@debei/core/schemas/event';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnswer } from '@/components/event/useAnswer';
import { isHostAlone, mayInvite, screenOf } from '@/components/event/standing';
import { InviteButton } from '@/components/invite/InviteButton';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { WeatherChips } from '@/components/weather/WeatherChips';
import { space } from '@/theme/tokens';
import { PollRow } from './PollRow';
import { SilentGuests } from './SilentGuests';

/** The days on offer, each with its forecast, those who can, and one's own vote. */
export function PollCard({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const give = useAnswer(event.id);
  const { id, lat, lng, allDay, status, occurrences, voters } = event;
  const pages = useMemo(
    () =>
      [
        { items: occurrences.map((date) => ({ ...date, eventId: id, lat, lng, allDay, status })) },
      ] as const,
    [allDay, id, lat, lng, occurrences, status],
  );
  const [{ items: options }] = pages;
  const leading = leadingOption(options);

  return (
    <Card>
      <SectionHeading
        inCard
        title={t('plans.poll.title')}
        action={{
          label: t('plans.poll.overview'),
          onPress: () => router.push(screenOf(event, 'guests')),
        }}
      />
      <WeatherChips pages={pages}>
        <View role="list" style={styles.rows}>
          {options.map((option, index) => (
            <PollRow
              key={option.occurrenceDate}
              option={option}
              whoCan={voters.filter(({ votes }) => votes[index] === 'going')}
              isLeading={option === leading}
              onVote={(answer) => give({ answer, occurrenceDate: option.occurrenceDate })}
            />
          ))}
        </View>
      </WeatherChips>
      <SilentGuests event={event} />
      {mayInvite(event) && !isHostAlone(event) && <InviteButton event={event} />}
    </Card>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.sm, marginHorizontal: -space.sm } });
