import type { EventDetail } from '@debei/core/schemas/event';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { screenOf } from '@/components/event/standing';
import { Button } from '@/components/ui/Button';

interface Props {
  event: EventDetail;
  /** As a screen's main action. */
  prominent?: boolean;
}

export function InviteButton({ event, prominent }: Props) {
  const { t } = useTranslation();
  return (
    <Button
      compact={!prominent}
      variant={prominent ? 'primary' : 'secondary'}
      icon={UserPlus}
      label={t('invite.friends.title')}
      onPress={() => router.push(screenOf(event, 'invite'))}
    />
  );
}
