import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/Toasts';
import { useServices } from '@/context/ServicesContext';
import type { PhotoPurpose, PickedPhoto } from '@/services/types';
import { useOnline } from './useOnline';

/** Opens the device's picker, or says why it cannot. */
export function usePickPhoto(
  purpose: PhotoPurpose,
  onPicked: (photo: PickedPhoto) => void,
): () => void {
  const { t } = useTranslation();
  const { photos } = useServices();
  if (!useOnline()) return () => showToast({ message: t('errors.offlineWrite') });
  return () =>
    void photos.pick(purpose).then(
      (photo) => photo && onPicked(photo),
      () => showToast({ message: t('errors.codes.unreadable_image'), tone: 'danger' }),
    );
}
