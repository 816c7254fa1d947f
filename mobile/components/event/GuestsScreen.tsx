import type { EventDetail } from '@debei/core/schemas/event';
import type { Person } from '@debei/core/schemas/user';
import { isAmongStrangers } from '@debei/core/visibility';
import { FlashList } from '@shopify/flash-list';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListCell } from '@/components/cards/ListCell';
import { InviteButton } from '@/components/invite/InviteButton';
import { PersonRow } from '@/components/people/PersonRow';
import { GuestMarks } from '@/components/plans/GuestMarks';
import { SilentGuests } from '@/components/plans/SilentGuests';
import { VoteGrid } from '@/components/plans/VoteGrid';
import { isVoting } from '@/components/plans/standing';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme/tokens';
import { EventSubscreen } from './EventSubscreen';
import { GuestSheet } from './GuestSheet';
import { guestItems, type GuestItem } from './guestItems';
import { isHosting, mayInvite } from './standing';
import { useGuests } from './useGuests';

export function GuestsScreen(address: { id: string; date?: string }) {
  const { t } = useTranslation();
  return (
    <EventSubscreen {...address} title={t('event.guests.title')}>
      {(event, header) => (
        <Screen
          header={header}
          scroll={false}
          footer={mayInvite(event) && <InviteButton event={event} prominent />}
        >
          <GuestList event={event} />
        </Screen>
      )}
    </EventSubscreen>
  );
}

function GuestList({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosen, setChosen] = useState<Person | null>(null);
  const [withGuests, loadMore, hasMore] = useGuests(event);
  const items = guestItems(withGuests, hasMore);
  const isPublic = isAmongStrangers(event) && !isHosting(event);
  const hidesNames = isPublic ? items.length > 0 : !isHosting(event) && event.counts.no > 0;

  function renderItem({ item }: { item: GuestItem }): ReactElement {
    if (item.type === 'heading') {
      return (
        <SectionHeading
          title={t(item.name === 'waiting' ? 'plans.places.list' : `event.guests.${item.name}`)}
          detail={
            item.total === null
              ? undefined
              : t('event.guests.people', { count: item.total, number: format.number(item.total) })
          }
          style={styles.heading}
        />
      );
    }
    const { person, isFirst, isLast } = item;
    return (
      <GroupedRow isFirst={isFirst} isLast={isLast}>
        <PersonRow
          person={person}
          onPress={() => setChosen(person)}
          trailing={person.id === event.hostId && <Tag label={t('event.about.host')} />}
        >
          <GuestMarks {...person} />
        </PersonRow>
      </GroupedRow>
    );
  }

  return (
    <>
      <FlashList
        CellRendererComponent={ListCell}
        data={items}
        onEndReached={loadMore}
        renderItem={renderItem}
        keyExtractor={(item) => (item.type === 'heading' ? item.name : item.person.id)}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            {isVoting(event) && <VoteGrid event={event} onOpen={setChosen} />}
            <SilentGuests event={withGuests} />
          </>
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          isVoting(event) ? null : (
            <EmptyState
              icon={Users}
              title={t('event.guests.empty')}
              text={t('event.guests.emptyText')}
            />
          )
        }
        ListFooterComponent={
          hidesNames ? (
            <Text variant="small" color="softInk" style={styles.note}>
              {t(isPublic ? 'event.guests.namesOfFriends' : 'event.guests.namesOfDeclines')}
              {isPublic && event.wasPublic && ` ${t('company.meetup.hostSees')}`}
            </Text>
          ) : null
        }
      />
      {chosen && <GuestSheet event={withGuests} person={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingBottom: space.xl },
  header: { gap: space.sm, paddingTop: space.xs },
  heading: { paddingTop: space.lg, paddingBottom: space.sm },
  note: { paddingTop: space.md },
});
