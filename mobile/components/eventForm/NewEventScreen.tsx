import { toInstant } from '@debei/core/time';
import { useState } from 'react';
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
      {(event) => <Prefilled draft={copyOf(event, isCurator, now)} />}
    </WithEvent>
  );
}

/** A draft that names a group starts with that group's members invited. */
function Prefilled({ draft }: { draft: Draft }) {
  const { choose, isLoading } = useGroupChoice();
  const [initial, setInitial] = useState(draft.groupId ? null : draft);
  if (initial) return <EventForm initial={initial} />;
  if (!isLoading) setInitial({ ...draft, ...choose(draft, draft.groupId) });
  return <FormFrame />;
}
