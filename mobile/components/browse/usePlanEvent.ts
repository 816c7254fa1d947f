import type { Day } from '@debei/core/time';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/Toasts';
import { useOnline } from '@/hooks/useOnline';

/** What the form starts with. */
export interface Plan {
  placeId?: string;
  day?: Day;
}

/** Opens the form for a new event. Offline it says why it cannot. */
export function usePlanEvent(plan: Plan = {}): () => void {
  const { t } = useTranslation();
  const online = useOnline();
  return () => {
    if (online) router.push({ pathname: '/events/new', params: { ...plan } });
    else showToast({ message: t('discover.createOffline') });
  };
}
