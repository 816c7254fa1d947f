import { skipToken } from '@reduxjs/toolkit/query';
import { isGone } from '@/api/errors';
import { useInvitePreviewQuery } from '@/api/invites';
import { EventGone } from '@/components/event/EventGone';
import { EventSkeleton } from '@/components/event/EventSkeleton';
import { QueryState } from '@/components/shell/QueryState';
import { BackHeader } from '@/components/ui/BackHeader';
import { Screen } from '@/components/ui/Screen';
import { useOptionalMe } from '@/hooks/useMe';
import { Invitation } from './Invitation';
import { useJoin } from './useJoin';
import { useTakeOver } from './useTakeOver';

/** `token` is null for a link that was cut short. */
export function LinkScreen({ token }: { token: string | null }) {
  const me = useOptionalMe();
  const query = useInvitePreviewQuery(token ?? skipToken, { refetchOnMountOrArgChange: true });
  const { join, isJoining, isRefused } = useJoin(token);
  const isDead = !token || isRefused || isGone(query.error);
  useTakeOver(isDead || !query.isFetching);

  if (!isDead && query.data) {
    return <Invitation token={token} preview={query.data} onJoin={join} isJoining={isJoining} />;
  }
  return (
    <Screen header={me && <BackHeader />}>
      {isDead ? (
        <EventGone />
      ) : (
        <QueryState query={query} skeleton={<EventSkeleton />}>
          {null}
        </QueryState>
      )}
    </Screen>
  );
}
