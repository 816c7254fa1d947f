import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { chatsIn, useChatsInfiniteQuery } from '@/api/chats';
import { useChatQuery } from '@/api/conversation';
import { isGone } from '@/api/errors';
import { EventGone } from '@/components/event/EventGone';
import { QueryState } from '@/components/shell/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useMe } from '@/hooks/useMe';
import { ChatFooter } from './ChatFooter';
import { ChatHeader } from './ChatHeader';
import { ChatSkeleton } from './ChatSkeleton';
import { Conversation } from './Conversation';
import { MessageList } from './messages/MessageList';
import { rowsOf } from './messages/rows';
import { Outside } from './Outside';
import { useOutgoing } from './useOutgoing';

export function ChatScreen({ eventId }: { eventId: string }) {
  const me = useMe();
  const query = useChatQuery(eventId, { refetchOnMountOrArgChange: true });
  // The list knows enough to write in a chat that was never opened before going offline.
  const listed = chatsIn(useChatsInfiniteQuery().data).find((each) => each.eventId === eventId);
  const chat = isGone(query.error) ? undefined : (query.data ?? listed);
  const outbox = useOutgoing();
  const outgoing = useMemo(
    () => outbox.filter((message) => message.eventId === eventId),
    [eventId, outbox],
  );
  const stranded = outgoing.filter(({ seq }) => !seq);

  return (
    <Screen
      underStatusBar
      scroll={false}
      header={<ChatHeader chat={chat} />}
      footer={chat?.joined && <ChatFooter chat={chat} />}
      footerBar
    >
      {chat?.joined ? (
        <Conversation chat={chat} outgoing={outgoing} previewed={listed?.lastMessage} />
      ) : (
        <>
          <ScrollView style={styles.fill} contentContainerStyle={styles.grow}>
            <QueryState query={query} skeleton={<ChatSkeleton />} gone={<EventGone />}>
              {(known) => <Outside chat={known} />}
            </QueryState>
          </ScrollView>
          {stranded.length > 0 && <MessageList rows={rowsOf(undefined, stranded, me)} />}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 } });
