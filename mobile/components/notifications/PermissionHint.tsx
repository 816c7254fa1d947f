import BellOff from 'lucide-react-native/icons/bell-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useServices } from '@/context/ServicesContext';
import { usePushPermission } from './usePushPermission';

/** Says why no push arrives on this device, and leads to where that can be changed. */
export function PermissionHint() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { permission, request } = usePushPermission();

  if (!permission || permission === 'granted') return null;
  if (permission === 'unsupported')
    return <Banner icon={Smartphone} message={t('notifications.browser')} />;
  const isBlocked = permission === 'blocked';
  return (
    <RowGroup>
      <ListRow
        icon={BellOff}
        title={t('notifications.off')}
        subtitle={t(isBlocked ? 'notifications.openSettings' : 'notifications.allow')}
        onPress={isBlocked ? () => void notifications.openSettings?.() : request}
      />
    </RowGroup>
  );
}
