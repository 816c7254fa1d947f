import { nanoid } from '@reduxjs/toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { changedFields, isEmpty, useChanges } from '@/forms/changes';
import { useKept } from '@/hooks/useKept';
import { selectDrafts } from '@/store/drafts';
import { useAppStore } from '@/store/hooks';
import type { Draft, DraftForm } from './draft';

const NEW = 'newEvent ';

interface Kept {
  /** All of a new event, since its defaults depend on when the form opened. Of an edit, the changes. */
  input: Partial<Draft>;
  /** Set if this was sent, and the server may have it. */
  sentAs?: string;
}

export interface KeptDraft {
  isRestored: boolean;
  /** Call it for each sending. A draft that may be saved already makes no second event. */
  clientId: () => string;
  forget: () => void;
  startOver: () => void;
}

/** The category does not count, since it follows the title by itself a moment later. */
const sendingOf = (kept: Kept | undefined, draft: Draft): string | undefined =>
  isEmpty(changedFields({ ...kept?.input, category: draft.category }, draft))
    ? kept?.sentAs
    : undefined;

/** A form that starts blank takes up the newest unfinished plan, however that was begun. */
function useDraftKey(eventId?: string): string {
  const params = useLocalSearchParams();
  const store = useAppStore();
  const [key] = useState(() => {
    if (eventId) return `event ${eventId}`;
    const newest = selectDrafts(store.getState()).find(
      (draft) => draft.key.startsWith(NEW) && (draft.value as Kept).input.visibility !== 'public',
    );
    return (isEmpty(params) && newest?.key) || NEW + JSON.stringify(params);
  });
  return key;
}

/** Keeps a half-written event on the device, and has untouched fields follow `stored`. */
export function useKeptDraft(form: DraftForm, stored: Draft, eventId?: string): KeptDraft {
  const [kept, keep] = useKept<Kept>(useDraftKey(eventId));
  const [restored, setRestored] = useState(kept);
  const sentAs = useRef<string>(undefined);
  const isOver = useRef(false);

  useChanges(form, stored, {
    restored: restored?.input,
    onInput(changes) {
      // The form goes on changing its own objects, and the store freezes what it is given.
      const input = changes && structuredClone(eventId ? changes : form.getValues());
      if (!isOver.current && JSON.stringify(input) !== JSON.stringify(kept?.input))
        keep(input && { input, sentAs: sendingOf(kept, form.getValues()) });
    },
  });

  return {
    isRestored: restored !== undefined,
    clientId() {
      sentAs.current ??= sendingOf(restored, form.getValues()) ?? nanoid();
      if (!eventId) keep({ input: structuredClone(form.getValues()), sentAs: sentAs.current });
      return sentAs.current;
    },
    forget() {
      isOver.current = true;
      keep(undefined);
    },
    startOver() {
      form.reset(stored);
      keep(undefined);
      setRestored(undefined);
      sentAs.current = undefined;
    },
  };
}
