import type { Position } from '@debei/core/distance';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/ui/Button';
import { showToast } from '@/components/ui/Toasts';
import { useServices } from '@/context/ServicesContext';

interface Spot {
  name?: string;
  address: string;
  position: Position | null;
  approximate?: boolean;
}

/** Hands a spot to the phone's maps app. Without one, or without a position, it copies the address. */
export function useShowOnMap({ name, address, position, approximate = false }: Spot): Action {
  const { t } = useTranslation();
  const { mapsApp, sharing } = useServices();

  const copy = (): Promise<void> =>
    sharing.copy([name, address].filter(Boolean).join(', ')).then(
      () => showToast({ message: t('event.place.copied'), tone: 'positive' }),
      () => showToast({ message: t('event.copyFailed'), tone: 'danger' }),
    );

  if (!mapsApp.show || !position) return { label: t('event.place.copy'), onPress: copy };
  const spot = { lat: position.lat, lng: position.lng, label: name ?? address, approximate };
  return { label: t('event.place.openInMaps'), onPress: () => mapsApp.show?.(spot).catch(copy) };
}
