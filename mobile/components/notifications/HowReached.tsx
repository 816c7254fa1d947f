import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useReachQuery } from '@/api/news';
import { Banner } from '@/components/ui/Banner';
import { useMe } from '@/hooks/useMe';

/** By the devices that the server can push to, and not by what this one permits. */
export function HowReached() {
  const { t } = useTranslation();
  const { notifications, email } = useMe();
  const platforms = useReachQuery().data?.platforms;
  if (!platforms) return null;
  if (!notifications.push || platforms.length === 0) {
    return notifications.mail ? (
      <Banner tone="positive" icon={Mail} message={t('news.reached.mail', { email })} />
    ) : (
      <Banner icon={BellOff} message={t('news.reached.inAppOnly')} />
    );
  }
  const hasPhone = platforms.some((platform) => platform !== 'web');
  const where = hasPhone ? (platforms.includes('web') ? 'both' : 'phone') : 'browser';
  const fallback = notifications.mail ? ` ${t('news.reached.elseMail')}` : '';
  return <Banner tone="positive" icon={BellRing} message={t(`news.reached.${where}`) + fallback} />;
}
