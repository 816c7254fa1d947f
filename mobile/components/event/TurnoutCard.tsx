import type { EventDetail } from '@debei/core/schemas/event';
import { firstName } from '@debei/core/text';
import { ANSWERS } from '@debei/core/vocabulary';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InviteButton } from '@/components/invite/InviteButton';
import { MyCompanions } from '@/components/plans/MyCompanions';
import { PlacesBar } from '@/components/plans/PlacesBar';
import { SilentGuests } from '@/components/plans/SilentGuests';
import { isVoting } from '@/components/plans/standing';
import { AvatarStack } from '@/components/ui/AvatarStack';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useOptionalMe } from '@/hooks/useMe';
import { space } from '@/theme/tokens';
import { isHostAlone, mayInvite, screenOf } from './standing';

const MOST_NAMED = 3;

interface Props {
  event: EventDetail;
  isOver: boolean;
}

export function TurnoutCard({ event, isOver }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useOptionalMe();
  const { counts, capacity, friendsGoingCount } = event;
  if (isVoting(event) || !event.canTakePart) return null;

  const isAhead = event.status === 'active' && !isOver;
  const figures = ANSWERS.filter((answer) => counts[answer] > 0).map((answer) =>
    answer === 'going' && capacity
      ? t('plans.places.taken', { taken: counts.going, capacity })
      : t(`event.turnout.${answer}`, { number: format.number(counts[answer]) }),
  );
  const going = event.attendees.filter(
    ({ answer, waitingPlace }) => answer === 'going' && !waitingPlace,
  );
  const names = going.map(({ id, displayName }) =>
    id === me?.id ? t('common.you') : firstName(displayName),
  );
  // One more name is shorter than "and 1 other".
  const named = counts.going === MOST_NAMED + 1 ? counts.going : MOST_NAMED;
  // The names start with one's own and go on with friends'.
  const hidesFriends = friendsGoingCount + Number(event.myAnswer === 'going') > named;

  function summary(): string {
    if (names.length > 0) return format.names(names, counts.going, named);
    if (counts.going === 0) return t(isAhead ? 'event.turnout.nobodyYet' : 'event.turnout.nobody');
    return t('event.turnout.people', { count: counts.going, number: format.number(counts.going) });
  }

  return (
    <Card style={styles.card}>
      <SectionHeading
        inCard
        title={t(isAhead ? 'event.turnout.title' : 'event.turnout.answers')}
        detail={figures.join(' · ')}
      />
      {isAhead && capacity ? (
        <PlacesBar taken={counts.going} capacity={capacity} waiting={event.waitingCount} />
      ) : null}
      <Touchable
        aria-label={`${t('event.guests.title')}: ${summary()}`}
        onPress={() => router.push(screenOf(event, 'guests'))}
        style={styles.people}
      >
        {going.length > 0 ? <AvatarStack users={going} /> : <Icon icon={Users} color="softInk" />}
        <View style={styles.words}>
          <Text variant="small" color="softInk">
            {summary()}
          </Text>
          {isAhead && hidesFriends && (
            <Text variant="label" color="positive">
              {t('event.turnout.friends', { number: format.number(friendsGoingCount) })}
            </Text>
          )}
        </View>
        <Icon icon={ChevronRight} size={18} color="softInk" />
      </Touchable>
      {isAhead && <MyCompanions event={event} />}
      {capacity || event.confirmEachDate ? <SilentGuests event={event} /> : null}
      {isAhead && mayInvite(event) && !isHostAlone(event) && <InviteButton event={event} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingBottom: space.md },
  people: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
