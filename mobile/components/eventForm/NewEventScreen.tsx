import type { EventDetail } from '@debei/core/schemas/event';
import { toInstant } from '@debei/core/time';
import { useEffect, useState } from 'react';
import { useGuests } from '@/components/event/useGuests';
import { useMe } from '@/hooks/useMe';
import { copyOf, idsIn, newDraft, type Draft, type Params } from './draft';
import { EventForm } from './EventForm';
import { FormFrame } from './FormFrame';
import { useGroupChoice } from './useGroupChoice';
import { WithEvent } from './WithEvent';

/**
 * `params` may hold title, category, day, startAt, endAt, placeId, inviteeIds, groupId and
 * visibility, or in `copyOf` the event to duplicate.
 */
export function NewEventScreen({ params }: { params: Params }) {
  const isCurator = useMe().role === 'curator';
  const [now] = useState(() => toInstant(Date.now()));
  const [originalId] = idsIn(params.copyOf);
  if (!originalId) return <Prefilled draft={newDraft(params, isCurator, now)} />;
  return (
    <WithEvent id={originalId}>
      {(event) => (
        <Copied event={event} draftFrom={(withGuests) => copyOf(withGuests, isCurator, now)} />
      )}
    </WithEvent>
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
  if (!isLoading) setInitial({ ...draft, ...choose(draft, draft.groupId) });
  return <FormFrame />;
}
