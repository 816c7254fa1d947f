import { nanoid } from '@reduxjs/toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { changedFields, isEmpty, useChanges } from '@/forms/changes';
import { useKept } from '@/hooks/useKept';
import { selectDrafts } from '@/store/drafts';
import { useAppStore } from '@/store/hooks';
import type { Draft, DraftForm } from './draft';

const NEW = 'newEvent ';

/** Saves whose replies may have been lost, so that the server may hold any of them. */
interface Sent {
  clientId: string;
  inputs: Partial<Draft>[];
}

interface Kept {
  /** All of a new event, since its defaults depend on when the form opened. Of an edit, the changes. */
  input: Partial<Draft>;
  sent?: Sent;
}

export interface KeptDraft {
  isRestored: boolean;
  /** Notes that the form is being sent, and gives the sendings before this one. */
  noteSending: () => Sent;
  forget: () => void;
  startOver: () => void;
}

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
  const sent = useRef(kept?.sent);
  const isOver = useRef(false);
  // The form goes on changing its own objects, and the store freezes what it is given.
  const inputWith = (changes: Partial<Draft>): Partial<Draft> =>
    structuredClone(eventId ? changes : form.getValues());

  useChanges(form, stored, {
    restored: restored?.input,
    onInput(changes) {
      const input = changes && inputWith(changes);
      if (!isOver.current && JSON.stringify(input) !== JSON.stringify(kept?.input))
        keep(input && { input, sent: eventId ? undefined : sent.current });
    },
  });

  return {
    isRestored: restored !== undefined,
    noteSending() {
      const earlier = sent.current ?? { clientId: nanoid(), inputs: [] };
      const input = inputWith(changedFields(stored, form.getValues()));
      sent.current = { ...earlier, inputs: [...earlier.inputs, input] };
      if (!eventId) keep({ input, sent: sent.current });
      return earlier;
    },
    forget() {
      isOver.current = true;
      keep(undefined);
    },
    startOver() {
      form.reset(stored);
      keep(undefined);
      setRestored(undefined);
      sent.current = undefined;
    },
  };
}
