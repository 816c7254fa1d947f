import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Inbox from 'lucide-react-native/icons/inbox';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useUpdateMeMutation } from '@/api/me';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import { HowReached } from './HowReached';
import { PermissionHint } from './PermissionHint';

const ICONS = {
  push: Bell,
  mail: Mail,
  chat: MessageCircle,
  invitations: MailOpen,
  friendRequests: UserPlus,
  changes: CalendarClock,
  reminders: AlarmClock,
  answers: Users,
  desk: Inbox,
};
const WAYS = ['push', 'mail'] as const;
const TOPICS = [
  'chat',
  'invitations',
  'friendRequests',
  'changes',
  'reminders',
  'answers',
] as const;

export function NotificationSettings() {
  const { t } = useTranslation();
  const me = useMe();
  const write = useWrite();
  const [updateMe] = useUpdateMeMutation();
  const switchFor = (name: keyof typeof ICONS) => (
    <SwitchRow
      key={name}
      icon={ICONS[name]}
      title={t(`notifications.${name}.title`)}
      subtitle={t(`notifications.${name}.text`)}
      value={me.notifications[name]}
      onChange={(on) => void write(() => updateMe({ notifications: { [name]: on } }))}
    />
  );
  return (
    <>
      <HowReached />
      {me.notifications.push && <PermissionHint />}
      <RowGroup>{WAYS.map(switchFor)}</RowGroup>
      <RowGroup>
        {TOPICS.map(switchFor)}
        {me.role === 'curator' && switchFor('desk')}
      </RowGroup>
    </>
  );
}
