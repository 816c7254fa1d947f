import type { ChatSummary } from '@debei/core/schemas/chat';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { useSetChatMembershipMutation } from '@/api/conversation';
import { EmptyState } from '@/components/ui/EmptyState';
import { useWrite } from '@/hooks/useWrite';
import { useOpenEvent } from './useOpenEvent';

/** For someone who sees the event but is not in its chat: how to get in. */
export function Outside({ chat: { eventId, access, status } }: { chat: ChatSummary }) {
  const { t } = useTranslation();
  const write = useWrite();
  const openEvent = useOpenEvent(eventId);
  const [setMembership] = useSetChatMembershipMutation();

  if (access === 'none') {
    return (
      <EmptyState
        icon={Lock}
        title={t(status === 'cancelled' ? 'chat.cancelled' : 'chat.locked.title')}
        text={t(status === 'cancelled' ? 'chat.closed' : 'chat.locked.text')}
        action={{ label: t('chat.viewEvent'), onPress: openEvent }}
      />
    );
  }
  return (
    <EmptyState
      icon={MessageCircle}
      title={t('chat.left.title')}
      text={t('chat.left.text')}
      action={{
        label: t('chat.left.rejoin'),
        onPress: () => void write(() => setMembership({ eventId, joined: true })),
      }}
    />
  );
}
