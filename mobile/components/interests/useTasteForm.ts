import { useState } from 'react';
import { useUpdateMeMutation } from '@/api/me';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import type { Taste } from './InterestsPicker';

interface TasteForm {
  taste: Taste;
  change: (taste: Taste) => void;
  isSaving: boolean;
  save: (then: () => void) => void;
}

export function useTasteForm(): TasteForm {
  const { interests, personalise } = useMe();
  const [taste, change] = useState<Taste>({ interests, personalise });
  const [updateMe, { isLoading }] = useUpdateMeMutation();
  const write = useWrite();
  const save = (onSuccess: () => void): void => void write(() => updateMe(taste), { onSuccess });
  return { taste, change, save, isSaving: isLoading };
}
