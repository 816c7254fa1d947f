import type { EventDetail } from '@debei/core/schemas/event';
import { toInstant, type Instant } from '@debei/core/time';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetFriendsQuery } from '@/api/friends';
import { useGuests } from '@/components/event/useGuests';
import { useMe } from '@/hooks/useMe';
import { EventForm } from './EventForm';
import { FormFrame } from './FormFrame';
import { WithEvent } from './WithEvent';
import { copyOf, idsIn, newDraft, type Draft, type Params, draftBefore } from './draft';
import { useGroupChoice } from './useGroupChoice';

/**
 * `params` may hold title, category, day, startAt, endAt, placeId, inviteeIds, groupId and
 * visibility, or in `copyOf` the event to duplicate, or in `before` the one to meet ahead of.
 */
export function NewEventScreen({ params }: { params: Params }) {
  const isCurator = useMe().role === 'curator';
  const [now] = useState(() => toInstant(Date.now()));
  const [originalId] = idsIn(params.copyOf);
  const [laterId] = idsIn(params.before);
  if (laterId)
    return (
      <WithEvent id={laterId} date={String(params.day)}>
        {(event) => <Beforehand event={event} now={now} />}
      </WithEvent>
    );
  if (!originalId) return <Prefilled draft={newDraft(params, isCurator, now)} />;
  return (
    <WithEvent id={originalId}>
      {(event) => (
        <Copied event={event} draftFrom={(withGuests) => copyOf(withGuests, isCurator, now)} />
      )}
    </WithEvent>
  );
}

function Beforehand({ event, now }: { event: EventDetail; now: Instant }) {
  const { t } = useTranslation();
  const { data: friends = [], isLoading } = useGetFriendsQuery();
  const title = t('company.before.title', { title: event.title });
  return isLoading ? (
    <FormFrame />
  ) : (
    <Prefilled
      draft={draftBefore(
        event,
        title,
        friends.map(({ id }) => id),
        now,
      )}
    />
  );
}

/** Waits for the whole guest list, which may have several pages. */
function Copied({
  event,
  draftFrom,
}: {
  event: EventDetail;
  draftFrom: (event: EventDetail) => Draft;
}) {
  const [withGuests, loadMore, hasMore] = useGuests(
    event.canEdit ? event : { ...event, guestsCursor: null },
  );
  useEffect(() => void (hasMore && loadMore()));
  return hasMore ? <FormFrame /> : <Prefilled draft={draftFrom(withGuests)} />;
}

/** A draft that names a group starts with that group's members invited. */
function Prefilled({ draft }: { draft: Draft }) {
  const { choose, isLoading } = useGroupChoice();
  const [initial, setInitial] = useState(draft.groupId ? null : draft);
  if (initial) return <EventForm initial={initial} />;
  if (!isLoading) setInitial({ ...draft, ...choose(draft.groupId) });
  return <FormFrame />;
}
