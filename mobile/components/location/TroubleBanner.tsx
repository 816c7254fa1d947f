import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { Action } from '@/components/ui/Button';
import { useServices } from '@/context/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import type { LocatingTrouble } from '@/store/locating';
import { selectWhereabouts } from '@/store/session';

interface Props {
  trouble: LocatingTrouble;
  onRetry: () => void;
}

/** Why the device's position is not used, what is used instead, and the way out. */
export function TroubleBanner({ trouble, onRetry }: Props) {
  const { t } = useTranslation();
  const { homeTown } = useAppSelector(selectWhereabouts);
  const { openSettings } = useServices().location;
  const find = { label: t('location.find'), onPress: onRetry };
  const actions: Record<LocatingTrouble, Action | undefined> = {
    undetermined: find,
    denied: find,
    blocked: openSettings && { label: t('location.openSettings'), onPress: openSettings },
    noFix: { label: t('common.retry'), onPress: onRetry },
    farAway: undefined,
  };
  const sentences = [
    trouble === 'blocked' &&
      t(openSettings ? 'location.unblock.phone' : 'location.unblock.browser'),
    trouble === 'noFix' && t('location.checkDevice'),
    homeTown ? t('location.fallback.home', { town: homeTown }) : t('location.fallback.none'),
  ];
  return (
    <Banner
      icon={LocateOff}
      title={t(`location.trouble.${trouble}`)}
      message={sentences.filter(Boolean).join(' ')}
      action={actions[trouble]}
    />
  );
}
