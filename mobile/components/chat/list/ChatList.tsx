import { router, useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { chatsIn, useChatsInfiniteQuery } from '@/api/chats';
import { PagedList } from '@/components/cards/PagedList';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { space } from '@/theme/tokens';
import { useUnsent } from '../useOutgoing';
import { ChatRow } from './ChatRow';

/** For the rare message whose broadcast is lost. */
const RECHECK_MS = 30_000;

export function ChatList() {
  const { t } = useTranslation();
  const query = useChatsInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
    pollingInterval: useIsFocused() ? RECHECK_MS : 0,
    skipPollingIfUnfocused: true,
  });
  const unsent = useUnsent();
  const lastUnsentIn = new Map(unsent.map((message) => [message.eventId, message]));
  // Their chat may be gone from the list, which is often why they were refused.
  const refused = unsent.filter(({ refusal }) => refusal);
  const [firstRefused] = refused;

  return (
    <PagedList
      query={query}
      items={chatsIn(query.data).map((chat) => ({ id: chat.eventId, chat }))}
      renderRow={({ id, chat }) => <ChatRow chat={chat} unsent={lastUnsentIn.get(id)} />}
      header={
        firstRefused && (
          <Banner
            tone="danger"
            icon={CircleAlert}
            message={t('chat.list.refused', { count: refused.length })}
            action={{
              label: t('chat.list.view'),
              onPress: () => router.push(`/events/${firstRefused.eventId}/chat`),
            }}
            style={styles.banner}
          />
        )
      }
      empty={
        <EmptyState
          icon={MessageCircle}
          title={t('chat.list.emptyTitle')}
          text={t('chat.list.emptyText')}
          action={{ label: t('chat.list.discover'), onPress: () => router.dismissTo('/') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.gutter, marginBottom: space.sm },
});
