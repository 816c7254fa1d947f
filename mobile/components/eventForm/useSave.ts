import type { EventDetail } from '@debei/core/schemas/event';
import { nanoid } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isTransient, type RequestError } from '@/api/errors';
import { useCreateEventMutation, useUpdateEventMutation } from '@/api/events';
import { showToast } from '@/components/ui/Toasts';
import { useErrorText } from '@/hooks/useErrorText';
import { useWrite } from '@/hooks/useWrite';
import { changesSince, type Draft, type DraftForm, type EventInput } from './draft';

interface Options {
  form: DraftForm;
  initial: Draft;
  event?: EventDetail;
  onRefused: (fields: string[]) => void;
}

export function useSave({ form, initial, event, onRefused }: Options): {
  save: () => void;
  savedId?: string;
} {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const write = useWrite();
  const [create] = useCreateEventMutation();
  const [update] = useUpdateEventMutation();
  const [clientId] = useState(() => nanoid());
  const [savedId, setSavedId] = useState<string>();
  const isSaving = useRef(false);
  // What the server may hold. A save whose reply was lost counts, so later edits go on top of it.
  const maybeStored = useRef(event ? [initial] : []);

  async function send(input: EventInput): Promise<string> {
    const draft = { ...form.getValues() };
    const changes = changesSince(maybeStored.current, draft, input);
    maybeStored.current.push(draft);
    const { id } = event ?? (await create({ ...input, clientId }).unwrap());
    if (Object.keys(changes).length > 0) await update({ id, ...changes }).unwrap();
    return id;
  }

  function onError(error: RequestError): boolean {
    const wrong = Object.entries(error.fields ?? {}).filter(([field]) => field in initial);
    for (const [field, message] of wrong) form.setError(field as keyof Draft, { message });
    if (wrong.length > 0) onRefused(wrong.map(([field]) => field));
    if (!isTransient(error)) return wrong.length > 0;
    // This Retry reads the form again, which may have changed since.
    showToast({
      message: errorText(error),
      tone: 'danger',
      action: { label: t('common.retry'), onPress: save },
    });
    return true;
  }

  function save(): void {
    if (isSaving.current) return;
    isSaving.current = true;
    const submit = form.handleSubmit(
      (input) => write(() => ({ unwrap: () => send(input) }), { onSuccess: setSavedId, onError }),
      (errors) => onRefused(Object.keys(errors)),
    );
    void submit().finally(() => (isSaving.current = false));
  }

  return { save, savedId };
}
