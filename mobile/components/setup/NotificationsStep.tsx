import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { PermissionHint } from '@/components/notifications/PermissionHint';
import { usePushPermission } from '@/components/notifications/usePushPermission';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useServices } from '@/context/ServicesContext';
import { StepFrame, type StepProps } from './StepFrame';
import { StepPicture } from './StepPicture';

const OCCASIONS = [
  { name: 'invitations', icon: MailOpen },
  { name: 'chat', icon: MessageCircle },
  { name: 'changes', icon: CalendarClock },
] as const;

export function NotificationsStep(step: StepProps) {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { permission } = usePushPermission();

  // Whatever the answer, Setup is over.
  const ask = (): void => void notifications.request().then(step.onNext, step.onNext);
  const canAsk = permission === 'undetermined' || permission === 'denied';

  return (
    <StepFrame
      step={step}
      title={t('setup.notifications.title')}
      text={t('setup.notifications.text')}
      main={
        canAsk
          ? { label: t('common.continue'), onPress: ask }
          : { label: t('setup.finish'), onPress: step.onNext }
      }
    >
      <StepPicture icon={BellRing} />
      <RowGroup>
        {OCCASIONS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`setup.notifications.${name}.title`)}
            subtitle={t(`setup.notifications.${name}.text`)}
          />
        ))}
      </RowGroup>
      {!canAsk && <PermissionHint />}
    </StepFrame>
  );
}
