import type { Source } from '@debei/core/schemas/sources';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRefreshSourceMutation } from '@/api/sources';
import { useReasonText } from '@/components/imports/useReasonText';
import type { Action } from '@/components/ui/Button';
import { showToast } from '@/components/ui/Toasts';
import { useWrite } from '@/hooks/useWrite';

/** The way to a source's newest programme: fetching its address, or uploading a file. */
export function useRenewal({ id, address }: Source): Action & { busy?: boolean } {
  const { t } = useTranslation();
  const [write, reasonText] = [useWrite(), useReasonText()];
  const [refresh, { isLoading }] = useRefreshSourceMutation();
  if (!address)
    return {
      label: t('sources.upload'),
      onPress: () => router.push(`/curator/import?source=${id}`),
    };

  const tell = ({ failure }: Source): void =>
    showToast(
      failure
        ? { message: reasonText(failure), tone: 'danger' }
        : { message: t('sources.fetched'), tone: 'positive' },
    );
  return {
    label: t('sources.fetch'),
    busy: isLoading,
    onPress: () => void write(() => refresh(id), { onSuccess: tell }),
  };
}
