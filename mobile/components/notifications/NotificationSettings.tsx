import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { useUpdateMeMutation } from '@/api/me';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import { PermissionHint } from './PermissionHint';

const SWITCHES = [
  ['chat', MessageCircle],
  ['invitations', MailOpen],
  ['friendRequests', UserPlus],
  ['changes', CalendarClock],
  ['reminders', AlarmClock],
] as const;

export function NotificationSettings() {
  const { t } = useTranslation();
  const me = useMe();
  const write = useWrite();
  const [updateMe] = useUpdateMeMutation();
  return (
    <>
      <PermissionHint />
      <RowGroup>
        {SWITCHES.map(([kind, icon]) => (
          <SwitchRow
            key={kind}
            icon={icon}
            title={t(`notifications.${kind}.title`)}
            subtitle={t(`notifications.${kind}.text`)}
            value={me.notifications[kind]}
            onChange={(on) => void write(() => updateMe({ notifications: { [kind]: on } }))}
          />
        ))}
      </RowGroup>
    </>
  );
}
