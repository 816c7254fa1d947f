import type { ChatSummary } from '@debei/core/schemas/chat';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useSetChatMembershipMutation } from '@/api/conversation';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { useGoBack } from '@/hooks/useGoBack';
import { useMute } from './useMute';
import { useOpenEvent } from './useOpenEvent';

const AFTER_LEAVING = {
  write: 'canReturn',
  read: 'forGood',
  none: 'forGood',
  closed: 'closed',
} as const;

interface Props {
  chat: ChatSummary;
  onClose: () => void;
}

export function ChatOptionsSheet({ chat: { eventId, title, muted, access }, onClose }: Props) {
  const { t } = useTranslation();
  const goBack = useGoBack('/chats');
  const openEvent = useOpenEvent(eventId);
  const mute = useMute(eventId);
  const confirmedWrite = useConfirmedWrite();
  const [setMembership] = useSetChatMembershipMutation();

  const closeAnd = (next: () => void) => (): void => {
    onClose();
    next();
  };

  const leave = (): Promise<void> =>
    confirmedWrite({
      title: t('chat.leave.question'),
      message: t(`chat.leave.${AFTER_LEAVING[access]}`),
      confirmLabel: t('chat.leave.label'),
      danger: true,
      send: () => setMembership({ eventId, joined: false }),
      done: t('chat.leave.done'),
      onSuccess: closeAnd(goBack),
    });

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        <ListRow icon={CalendarDays} title={t('chat.viewEvent')} onPress={closeAnd(openEvent)} />
        {access === 'write' && (
          <SwitchRow
            icon={BellOff}
            title={t('chat.mute.label')}
            subtitle={t('chat.mute.hint')}
            value={muted}
            onChange={mute}
          />
        )}
        <ListRow
          danger
          icon={LogOut}
          title={t('chat.leave.label')}
          chevron={false}
          onPress={() => void leave()}
        />
      </RowGroup>
    </Sheet>
  );
}
