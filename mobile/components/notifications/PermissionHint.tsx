import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useServices } from '@/context/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectPushPermission } from '@/store/pushPermission';
import { HomeScreenSheet } from './HomeScreenSheet';
import { usePushPermission } from './usePushPermission';

/** Says why no push arrives on this device, and leads to where that can be changed. */
export function PermissionHint() {
  const { t } = useTranslation();
  const { openSettings } = useServices().notifications;
  const { permission, request } = usePushPermission();
  const { registration } = useAppSelector(selectPushPermission);
  const [isExplaining, setExplaining] = useState(false);

  const note = (message: string) => <Banner icon={BellOff} message={message} />;
  const row = (subtitle: string, onPress: () => void) => (
    <>
      <RowGroup>
        <ListRow
          icon={BellOff}
          title={t('notifications.off')}
          subtitle={subtitle}
          onPress={onPress}
        />
      </RowGroup>
      {isExplaining && <HomeScreenSheet onClose={() => setExplaining(false)} />}
    </>
  );

  switch (permission) {
    case null:
      return null;
    case 'granted':
      return registration === 'failed' ? note(t('device.push.failed')) : null;
    case 'unsupported':
      return note(t('device.push.unsupported'));
    case 'homeScreenOnly':
      return row(t('device.homeScreen.hint'), () => setExplaining(true));
    case 'blocked':
      if (!openSettings) return note(t('device.push.blocked'));
      return row(t('notifications.openSettings'), () => void openSettings());
    default:
      return row(t('notifications.allow'), request);
  }
}
