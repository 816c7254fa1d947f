import { FILE_TOO_LARGE } from '@debei/core/import-reasons';
import { LIMITS } from '@debei/core/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/ServicesContext';
import type { PickedDocument } from '@/services/types';
import { useReasonText } from './useReasonText';

interface FileChoice {
  /** For a `FileField`. */
  field: { file: PickedDocument | null; error?: string; onPress: () => void };
  refuse: (message: string) => void;
  /** Gives nothing where the field now says why. */
  read: () => Promise<{ file: ArrayBuffer; fileName: string } | void>;
}

export function useFileChoice(): FileChoice {
  const { t } = useTranslation();
  const { documents } = useServices();
  const reasonText = useReasonText();
  const [file, setFile] = useState<PickedDocument | null>(null);
  const [error, refuse] = useState<string>();

  async function choose(): Promise<void> {
    const picked = await documents.pick().catch(() => refuse(t('imports.unopened')));
    if (!picked) return;
    setFile(picked);
    refuse(undefined);
  }

  const read: FileChoice['read'] = async () => {
    if (!file) return refuse(t('imports.noFile'));
    if (file.size > LIMITS.importBytes) return refuse(reasonText(FILE_TOO_LARGE));
    refuse(undefined);
    return file.read().then(
      (bytes) => ({ file: bytes, fileName: file.name }),
      () => refuse(t('imports.unopened')),
    );
  };

  return { field: { file, error, onPress: () => void choose() }, refuse, read };
}
