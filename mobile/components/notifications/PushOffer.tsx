import { isAttending } from '@debei/core/answers';
import type { EventDetail } from '@debei/core/schemas/event';
import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOpen } from '@/components/event/standing';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useOptionalMe } from '@/hooks/useMe';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { pushOfferDeclined, selectPushPermission } from '@/store/pushPermission';
import { HomeScreenSheet } from './HomeScreenSheet';
import { PermissionHint } from './PermissionHint';
import { usePushPermission } from './usePushPermission';

/** Offers pushes to someone who has joined an event, until they decide once on this device. */
export function PushOffer({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const wantsPushes = useOptionalMe()?.notifications.push;
  const { permission, request } = usePushPermission();
  const { registration, isOfferDeclined } = useAppSelector(selectPushPermission);
  const [isAccepted, setAccepted] = useState(false);
  const needsHomeScreen = permission === 'homeScreenOnly';

  if (isAccepted && registration === 'done')
    return <Banner tone="positive" icon={BellRing} message={t('device.push.on')} />;
  if (isAccepted && registration === 'failed') return <PermissionHint />;
  const hasJoined = isOpen(event) && isAttending(event.myAnswer);
  const canAsk = permission === 'undetermined' || needsHomeScreen;
  if (!wantsPushes || !hasJoined || !canAsk || isOfferDeclined) return null;

  function accept(): void {
    setAccepted(true);
    if (!needsHomeScreen) request();
  }

  return (
    <Card compact flush tinted>
      <ListRow
        leading={<Icon icon={BellRing} color="accent" />}
        title={t('device.push.offer')}
        subtitle={t(needsHomeScreen ? 'device.homeScreen.hint' : 'device.push.offerText')}
        onPress={accept}
        trailing={
          <IconButton
            vanishes
            icon={X}
            variant="plain"
            color="softInk"
            label={t('device.push.decline')}
            onPress={() => dispatch(pushOfferDeclined())}
          />
        }
      />
      {isAccepted && needsHomeScreen && <HomeScreenSheet onClose={() => setAccepted(false)} />}
    </Card>
  );
}
