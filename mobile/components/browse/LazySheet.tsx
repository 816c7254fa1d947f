import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/Toasts';
import type * as AllSheets from './sheets';

export type Sheets = typeof AllSheets.sheets;

/** One import for all, because Metro moves what two chunks share into the first screen's scripts. */
export const loadSheets = (): Promise<Sheets> => import('./sheets').then(({ sheets }) => sheets);

interface Props {
  onClose: () => void;
  children: (sheets: Sheets) => ReactNode;
}

/** Opens a sheet whose code is not part of the first screen. */
export function LazySheet({ onClose, children }: Props) {
  const { t } = useTranslation();
  const [sheets, setSheets] = useState<Sheets>();
  const giveUp = useEffectEvent(() => {
    showToast({ message: t('errors.codes.unreachable'), tone: 'danger' });
    onClose();
  });
  useEffect(() => {
    loadSheets().then(setSheets, () => giveUp());
  }, []);
  return sheets && children(sheets);
}
