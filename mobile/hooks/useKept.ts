import { useCallback, useState } from 'react';
import { draftChanged, selectDrafts } from '@/store/drafts';
import { useAppStore } from '@/store/hooks';
import { useMe } from './useMe';

/** State that outlasts a reload and the app's end, if it has a `key`. Undefined forgets it. */
export function useKept<Value>(
  key?: string,
): [Value | undefined, (value: Value | undefined) => void] {
  const { dispatch, getState } = useAppStore();
  const ownerId = useMe().id;
  const [value, setValue] = useState(
    () => selectDrafts(getState()).find((draft) => draft.key === key)?.value as Value | undefined,
  );
  const keep = useCallback(
    (next: Value | undefined) => {
      setValue(next);
      if (key) dispatch(draftChanged({ key, ownerId, value: next, keptAt: Date.now() }));
    },
    [dispatch, key, ownerId],
  );
  return [value, keep];
}
