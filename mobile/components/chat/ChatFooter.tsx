import type { ChatSummary } from '@debei/core/schemas/chat';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Composer } from './Composer';
import { useOpenEvent } from './useOpenEvent';

/** The input, or why there is none. */
export function ChatFooter({ chat: { access, eventId, channelId } }: { chat: ChatSummary }) {
  const { t } = useTranslation();
  const openEvent = useOpenEvent(eventId);
  if (access === 'write') return <Composer eventId={eventId} channelId={channelId} />;
  if (access === 'closed') return <Banner icon={Lock} tone="neutral" message={t('chat.closed')} />;
  return (
    <Banner
      icon={Eye}
      message={t('chat.readOnly')}
      action={{ label: t('chat.viewEvent'), onPress: openEvent }}
    />
  );
}
