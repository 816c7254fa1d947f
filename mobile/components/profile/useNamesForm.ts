import type { Names } from '@debei/core/schemas/user';
import { isStandInUsername, usernameFrom } from '@debei/core/username';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm, useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { useUpdateMeMutation } from '@/api/me';
import { isEmpty, useChanges } from '@/forms/changes';
import { resolverFor } from '@/forms/resolverFor';
import { useKept } from '@/hooks/useKept';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';

export interface NamesForm {
  control: Control<Names, unknown, Names>;
  isDirty: boolean;
  isSaving: boolean;
  save: (then: () => void) => void;
}

/** Until someone chooses a username, it follows their name. Its digits make it likely to be free. */
function useOfferedUsername(form: UseFormReturn<Names, unknown, Names>, stored: Names): void {
  const name = useWatch({ control: form.control, name: 'displayName' });
  const follows = isStandInUsername(stored.username) && name !== stored.displayName;
  const offer = (follows && usernameFrom(name, stored.username.slice(-3))) || stored.username;
  const lastOffer = useRef(offer);
  const makeOffer = useEffectEvent(() => {
    if (offer !== lastOffer.current && form.getValues('username') === lastOffer.current)
      form.setValue('username', offer, { shouldDirty: true });
    lastOffer.current = offer;
  });
  useEffect(() => makeOffer(), [name]);
}

/** With a `draftKey`, what is typed outlasts a reload. */
export function useNamesForm(draftKey?: string): NamesForm {
  const { displayName, username } = useMe();
  const stored = { displayName, username };
  const [updateMe] = useUpdateMeMutation();
  const write = useWrite();
  const [restored, onInput] = useKept<Partial<Names>>(draftKey);
  const form = useForm({ resolver: resolverFor(({ names }) => names), defaultValues: stored });
  const { control, handleSubmit, setError, reset, formState } = form;
  const changesIn = useChanges(form, stored, { restored, onInput });
  useOfferedUsername(form, stored);

  async function send(changes: Partial<Names>, then: () => void): Promise<unknown> {
    if (isEmpty(changes)) return then();
    return write(() => updateMe(changes), {
      onSuccess(saved) {
        reset({ displayName: saved.displayName, username: saved.username });
        onInput(undefined);
        then();
      },
      onError({ fields }) {
        if (!fields?.username) return false;
        setError('username', { message: fields.username }, { shouldFocus: true });
        return true;
      },
    });
  }

  const save = (then: () => void): void =>
    void handleSubmit((names) => send(changesIn(names), then))();
  return { control, save, isDirty: formState.isDirty, isSaving: formState.isSubmitting };
}
