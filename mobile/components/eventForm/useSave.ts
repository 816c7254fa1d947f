import type { EventDetail } from '@debei/core/schemas/event';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isTransient, type RequestError } from '@/api/errors';
import { useCreateEventMutation, useUpdateEventMutation } from '@/api/events';
import { showToast } from '@/components/ui/Toasts';
import { useErrorText } from '@/hooks/useErrorText';
import { useWrite } from '@/hooks/useWrite';
import { changesSince, type Draft, type DraftForm, type EventInput } from './draft';
import type { KeptDraft } from './useKeptDraft';

interface Options {
  form: DraftForm;
  initial: Draft;
  event?: EventDetail;
  kept: KeptDraft;
  onRefused: (fields: string[]) => void;
}

interface Saving {
  save: () => void;
  /** Stays true once the event is saved. */
  isBusy: boolean;
  savedId?: string;
}

export function useSave({ form, initial, event, kept, onRefused }: Options): Saving {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const write = useWrite();
  const [create] = useCreateEventMutation();
  const [update] = useUpdateEventMutation();
  const [savedId, setSavedId] = useState<string>();
  const [isSending, setSending] = useState(false);
  const isBusy = isSending || savedId !== undefined;
  // State would come too late for a double tap, and for a Retry that outlives the form.
  const mayStart = useRef(false);

  useEffect(() => {
    mayStart.current = !isBusy;
    return () => void (mayStart.current = false);
  });

  async function send(input: EventInput): Promise<string> {
    const draft = { ...form.getValues() };
    const { clientId, inputs } = kept.noteSending();
    // The server may hold a save whose reply was lost, so later edits go on top of each.
    const maybeStored = [...(event ? [{}] : []), ...inputs].map((edits) => ({
      ...initial,
      ...edits,
    }));
    const changes = changesSince(maybeStored, draft, input);
    const { id } =
      event ?? (await create({ ...input, copyOf: draft.original?.id, clientId }).unwrap());
    if (Object.keys(changes).length > 0) await update({ id, ...changes }).unwrap();
    kept.forget();
    return id;
  }

  // Unlike the usual Retry, this one reads the form again, which may have changed since.
  function offerRetry(message: string): void {
    showToast({ message, tone: 'danger', action: { label: t('common.retry'), onPress: save } });
  }

  function onError(error: RequestError): boolean {
    const wrong = Object.entries(error.fields ?? {}).filter(([field]) => field in initial);
    for (const [field, message] of wrong) form.setError(field as keyof Draft, { message });
    if (wrong.length > 0) onRefused(wrong.map(([field]) => field));
    if (!isTransient(error)) return wrong.length > 0;
    offerRetry(errorText(error));
    return true;
  }

  function save(): void {
    if (!mayStart.current) return;
    mayStart.current = false;
    setSending(true);
    const submit = form.handleSubmit(
      (input) => write(() => ({ unwrap: () => send(input) }), { onSuccess: setSavedId, onError }),
      (errors) => onRefused(Object.keys(errors)),
    );
    void submit()
      .catch(() => offerRetry(t('errors.codes.unreachable')))
      .finally(() => setSending(false));
  }

  return { save, isBusy, savedId };
}
