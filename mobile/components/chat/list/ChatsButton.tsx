import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { useUnseen } from '@/components/news/useUnseen';
import { IconButton } from '@/components/ui/IconButton';
import { useUnreadMessages } from './useUnreadMessages';

/** Opens the chats, or the news if only that has something unread. */
export function ChatsButton() {
  const { t } = useTranslation();
  const messages = useUnreadMessages();
  const news = useUnseen().unread;
  return (
    <IconButton
      icon={MessageCircle}
      label={t('news.inbox')}
      count={messages + news}
      onPress={() => router.push(news > 0 && messages === 0 ? '/chats?tab=news' : '/chats')}
    />
  );
}
