import { errandIn, eventPath, signInPath } from '@debei/core/links/addresses';
import type { LinkAnswer } from '@debei/core/schemas/invite';
import { router, useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import { isGone } from '@/api/errors';
import { useAcceptInviteMutation } from '@/api/invites';
import { useOptionalMe } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { useWrite } from '@/hooks/useWrite';
import { useJoinedToast } from './useJoinedToast';

interface Joining {
  join: (wish: LinkAnswer) => void;
  isJoining: boolean;
  /** The link is dead, or does not let this person in. */
  isRefused: boolean;
}

/** A visitor answers by way of sign-in. For a member who has not answered, opening the link is enough. */
export function useJoin(token: string | null): Joining {
  const me = useOptionalMe();
  const online = useOnline();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { answer: addressed } = errandIn(useLocalSearchParams());
  const write = useWrite();
  const [accept, { isLoading, isSuccess, error }] = useAcceptInviteMutation();
  const announceJoined = useJoinedToast();
  const hasTried = useRef(false);

  function join(wish: LinkAnswer): void {
    if (!token) return;
    if (!me) return router.push(signInPath({ inviteToken: token, answer: wish.answer }));
    void write(() => accept({ token, ...wish }), {
      onSuccess(accepted) {
        // Someone who is still in Setup is led back there, and on to the event afterwards.
        if (navigation.isFocused()) router.replace(eventPath(accepted.eventId));
        announceJoined(accepted, wish);
      },
      onError: isGone,
    });
  }

  useEffect(() => {
    if (!me || !online || !isFocused || hasTried.current) return;
    hasTried.current = true;
    // The address may be an old tab's, so it replaces no answer.
    join({ answer: addressed, unlessAnswered: true });
  });

  return { join, isJoining: isLoading || isSuccess, isRefused: isGone(error) };
}
