import { isAttending } from '@debei/core/answers';
import type { EventDetail } from '@debei/core/schemas/event';
import type { Person } from '@debei/core/schemas/user';
import { isAmongStrangers } from '@debei/core/visibility';
import { router } from 'expo-router';
import Coffee from 'lucide-react-native/icons/coffee';
import Handshake from 'lucide-react-native/icons/handshake';
import { useState, Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnswerEventMutation } from '@/api/events';
import { isDateOpen } from '@/components/event/standing';
import { PersonSheet } from '@/components/people/PersonSheet';
import { useShowMore } from '@/components/people/useShowMore';
import { isVoting } from '@/components/plans/standing';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useOptionalMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import { space } from '@/theme/tokens';

const FIRST_SHOWN = 5;

/** At a public event: who would like to meet people, and the way to a plan with one's friends. */
export function CompanyCard({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const me = useOptionalMe();
  const write = useWrite();
  const [answer, answering] = useAnswerEventMutation();
  const [chosen, setChosen] = useState<Person | null>(null);
  const company = event.attendees.filter(
    ({ id, sharedInterests }) => sharedInterests && id !== me?.id,
  );
  const { shown, more } = useShowMore(company, FIRST_SHOWN);
  if (!isAmongStrangers(event) || !isDateOpen(event) || isVoting(event)) return null;

  const {
    id,
    occurrence: { occurrenceDate },
  } = event;
  const isGoing = event.myAnswer === 'going';
  const isOn =
    isGoing &&
    (answering.isLoading ? Boolean(answering.originalArgs?.openToMeet) : event.openToMeet);
  const count = event.openToMeetCount - Number(event.openToMeet);
  const note = [
    count > 0 && company.length === 0 && t('company.meet.others', { count }),
    count > 0 && !isGoing && t('company.meet.sayYes'),
    count === 0 && isOn && t('company.meet.first'),
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <>
      {(isGoing || count > 0) && (
        <Card flush>
          {isGoing ? (
            <SwitchRow
              title={t('company.meet.switch')}
              subtitle={t(
                event.recurrence === 'weekly'
                  ? 'company.meet.switchHintSeries'
                  : 'company.meet.switchHint',
              )}
              value={isOn}
              onChange={(openToMeet) =>
                void write(() => answer({ id, answer: 'going', occurrenceDate, openToMeet }))
              }
            />
          ) : (
            <ListRow icon={Handshake} title={t('company.meet.title')} subtitle={note} />
          )}
          {isGoing && note ? <Banner icon={Handshake} message={note} style={styles.note} /> : null}
          {isOn &&
            shown.map((person) => (
              <Fragment key={person.id}>
                <Divider />
                <Companion person={person} onPress={() => setChosen(person)} />
              </Fragment>
            ))}
          {isOn && more}
        </Card>
      )}
      {event.visibility === 'public' &&
        (isAttending(event.myAnswer) || event.friendsGoingCount > 0) && (
          <RowGroup>
            <ListRow
              icon={Coffee}
              title={t('company.before.action')}
              subtitle={t('company.before.hint')}
              onPress={() => router.push(`/events/new?before=${id}&day=${occurrenceDate}`)}
            />
          </RowGroup>
        )}
      <PersonSheet person={chosen} onClose={() => setChosen(null)} />
    </>
  );
}

function Companion({
  person,
  onPress,
}: {
  person: EventDetail['attendees'][number];
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const interests = person.sharedInterests
    ?.map((each) => t(`vocabulary.categories.${each}`))
    .join(', ');
  return (
    <ListRow
      leading={<Avatar user={person} />}
      title={person.displayName}
      subtitle={interests && t('company.meet.shared', { interests })}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: space.md, marginBottom: space.md },
});
