import { useRef, useState } from 'react';
import { useRowKeys } from '../useRowKeys';

interface Selection {
  /** In the order in which they were chosen. Only rows that the list shows count. */
  selected: string[];
  /** With Shift, also all rows since the one before. */
  toggle: (id: string) => void;
  toggleAll: () => void;
  clear: () => void;
}

export function useSelection(ids: string[]): Selection {
  const [chosen, setChosen] = useState<string[]>([]);
  const last = useRef<string>(undefined);
  const clear = (): void => setChosen([]);
  const isShiftHeld = useRowKeys(ids, clear);
  const selected = chosen.filter((id) => ids.includes(id));

  function toggle(id: string): void {
    const at = ids.indexOf(id);
    const since = isShiftHeld() ? ids.indexOf(last.current ?? id) : -1;
    const range = since < 0 ? [id] : ids.slice(Math.min(at, since), Math.max(at, since) + 1);
    setChosen(
      selected.includes(id)
        ? selected.filter((each) => !range.includes(each))
        : [...new Set([...selected, ...range])],
    );
    last.current = id;
  }

  return {
    selected,
    toggle,
    clear,
    toggleAll: () => setChosen(selected.length === ids.length ? [] : ids),
  };
}
