import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { chatsIn, useChatsInfiniteQuery } from '@/api/chats';
import { IconButton } from '@/components/ui/IconButton';

/** Opens the list of chats. Muted ones do not count towards its badge. */
export function ChatsButton() {
  const { t } = useTranslation();
  const chats = chatsIn(useChatsInfiniteQuery().data);
  return (
    <IconButton
      icon={MessageCircle}
      label={t('chat.list.title')}
      count={chats.reduce((sum, { muted, unread }) => (muted ? sum : sum + unread), 0)}
      onPress={() => router.push('/chats')}
    />
  );
}
