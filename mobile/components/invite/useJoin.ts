import { joinPath } from '@debei/core/links/addresses';
import type { AcceptedInvite } from '@debei/core/schemas/invite';
import { router, useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import { isGone } from '@/api/errors';
import { useAcceptInviteMutation } from '@/api/invites';
import { useOptionalMe } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { useWrite } from '@/hooks/useWrite';
import { useJoinedToast } from './useJoinedToast';

interface Joining {
  join: () => void;
  isJoining: boolean;
  /** The link is dead, or does not let this person in. */
  isRefused: boolean;
}

/** A visitor joins by way of sign-in. For a member, opening the link is enough. */
export function useJoin(token: string | null): Joining {
  const me = useOptionalMe();
  const online = useOnline();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const write = useWrite();
  const [accept, { isLoading, isSuccess, error }] = useAcceptInviteMutation();
  const announceJoined = useJoinedToast();
  const hasTried = useRef(false);

  function arrive(accepted: AcceptedInvite): void {
    // Someone who is still in Setup is led back there, and on to the event afterwards.
    if (navigation.isFocused()) router.replace(`/events/${accepted.eventId}`);
    announceJoined(accepted);
  }

  function join(): void {
    if (!token) return;
    if (me) void write(() => accept(token), { onSuccess: arrive, onError: isGone });
    else router.push(joinPath(token));
  }

  useEffect(() => {
    if (!me || !online || !isFocused || hasTried.current) return;
    hasTried.current = true;
    join();
  });

  return { join, isJoining: isLoading || isSuccess, isRefused: isGone(error) };
}
