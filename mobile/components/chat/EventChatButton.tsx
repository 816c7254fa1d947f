import type { EventDetail } from '@debei/core/schemas/event';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { chatsIn, useChatsInfiniteQuery } from '@/api/chats';
import { IconButton } from '@/components/ui/IconButton';
import { useOptionalMe } from '@/hooks/useMe';

interface Props {
  event: Pick<EventDetail, 'id'>;
}

export function EventChatButton({ event }: Props) {
  const { t } = useTranslation();
  const chats = chatsIn(useChatsInfiniteQuery(undefined, { skip: !useOptionalMe() }).data);
  return (
    <IconButton
      icon={MessageCircle}
      label={t('chat.title')}
      count={chats.find(({ eventId }) => eventId === event.id)?.unread}
      onPress={() => router.push(`/events/${event.id}/chat`)}
    />
  );
}
