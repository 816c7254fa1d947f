import { statusOf, type OutgoingMessage } from '@debei/core/chat/outbox';
import type { ChatSummary } from '@debei/core/schemas/chat';
import { firstName } from '@debei/core/text';
import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Cover } from '@/components/pictures/Cover';
import { Card } from '@/components/ui/Card';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { useAppSelector } from '@/store/hooks';
import { radius, space } from '@/theme/tokens';
import { selectDrafts } from '../drafts';
import { StatusMark } from '../messages/StatusMark';
import { howLongAgo } from './howLongAgo';

interface Props {
  chat: ChatSummary;
  /** The user's latest message to it that is still in the outbox. */
  unsent?: OutgoingMessage;
}

function Preview({ chat: { channelId, lastMessage, unread, access }, unsent }: Props) {
  const { t } = useTranslation();
  const me = useMe();
  const draft = useAppSelector((state) => selectDrafts(state).texts[channelId]);

  function words(): string {
    if (draft?.trim() && !unread && access === 'write') return `${t('chat.list.draft')}: ${draft}`;
    if (unsent) return `${t('common.you')}: ${unsent.text}`;
    if (!lastMessage) return t('chat.empty.title');
    const { author, text } = lastMessage;
    if (!author) return `${t('common.deletedUser')}: ${text}`;
    return `${author.id === me.id ? t('common.you') : firstName(author.displayName)}: ${text}`;
  }

  return (
    <Text
      variant={unread ? 'label' : 'small'}
      color={unread ? 'ink' : 'softInk'}
      numberOfLines={1}
      style={styles.fill}
    >
      {words().replace(/\s+/g, ' ')}
    </Text>
  );
}

export function ChatRow({ chat, unsent }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { eventId, lastMessage, unread } = chat;
  const isCancelled = chat.status === 'cancelled';
  const when = chat.isPoll ? t('plans.poll.options', { count: 1 }) : format.when(chat);
  return (
    <Card
      compact
      testID="chat-row"
      onPress={() => router.push(`/events/${eventId}/chat`)}
      style={styles.card}
    >
      <Cover subject={{ ...chat, id: eventId }} iconSize={24} style={styles.picture} />
      <View style={styles.fill}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={1} style={styles.fill}>
            {chat.title}
          </Text>
          {lastMessage && (
            <Text variant="caption" color="softInk">
              {howLongAgo(format, lastMessage.sentAt)}
            </Text>
          )}
        </View>
        <Text variant="label" color={isCancelled ? 'danger' : 'accent'} numberOfLines={1}>
          {isCancelled ? t('chat.cancelled') : when}
        </Text>
        <View style={styles.line}>
          {unsent && (
            <StatusMark status={statusOf(unsent)} color={unsent.refusal ? 'danger' : 'softInk'} />
          )}
          <Preview chat={chat} unsent={unsent} />
          {chat.muted && (
            <View role="img" aria-label={t('chat.mute.muted')}>
              <Icon icon={BellOff} size={16} color="softInk" />
            </View>
          )}
          {unread > 0 && (
            <View role="img" aria-label={t('chat.list.unread', { count: unread })}>
              <CountBadge count={unread} />
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  picture: { width: 60, height: 60, borderRadius: radius.control },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
});
