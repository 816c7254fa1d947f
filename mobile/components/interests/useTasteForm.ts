import { useUpdateMeMutation } from '@/api/me';
import { changedFields, isEmpty } from '@/forms/changes';
import { useKept } from '@/hooks/useKept';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import type { Taste } from './InterestsPicker';

interface TasteForm {
  taste: Taste;
  change: (taste: Taste) => void;
  isDirty: boolean;
  isSaving: boolean;
  save: (then: () => void) => void;
}

/** With a `draftKey`, the picks outlast a reload. */
export function useTasteForm(draftKey?: string): TasteForm {
  const { interests, personalise } = useMe();
  const stored = { interests, personalise };
  const [picked = {}, setPicked] = useKept<Partial<Taste>>(draftKey);
  const [updateMe, { isLoading }] = useUpdateMeMutation();
  const write = useWrite();

  function save(then: () => void): void {
    if (isEmpty(picked)) return then();
    void write(() => updateMe(picked), {
      onSuccess() {
        setPicked(undefined);
        then();
      },
    });
  }

  return {
    taste: { ...stored, ...picked },
    change: (taste) => setPicked(changedFields(stored, taste)),
    save,
    isDirty: !isEmpty(picked),
    isSaving: isLoading,
  };
}
