import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/ui/Confirm';

/** Closes a sheet, but asks first if that would lose something typed. */
export function useGuardedClose(hasTyped: boolean, onClose: () => void): () => void {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function close(): Promise<void> {
    const question = {
      title: t('common.discardTitle'),
      confirmLabel: t('common.discard'),
      danger: true,
    };
    if (!hasTyped || (await confirm(question))) onClose();
  }

  return () => void close();
}
