import type { PlaceChanges } from '@debei/core/schemas/place';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreatePlaceMutation, useUpdatePlaceMutation } from '@/api/curation';
import { useLeaveGuard } from '@/components/eventForm/useLeaveGuard';
import { showToast } from '@/components/ui/Toasts';
import type { PlaceDraft, PlaceValues } from '@/forms/placeForm';
import { useClientId } from '@/hooks/useClientId';
import { useGoBack } from '@/hooks/useGoBack';
import { useWrite } from '@/hooks/useWrite';

export const DESK_PLACES = '/curator?section=places';

export type PlaceFormState = UseFormReturn<PlaceDraft, unknown, PlaceValues>;

/** Saves the form and leaves it. Until then, leaving asks first. */
export function useSavePlace(
  { control, handleSubmit, setError }: PlaceFormState,
  id: string | undefined,
): { save: () => void; isSaving: boolean } {
  const { t } = useTranslation();
  const write = useWrite();
  const clientId = useClientId();
  const [create] = useCreatePlaceMutation();
  const [update] = useUpdatePlaceMutation();
  const [isSaved, setSaved] = useState(false);
  const { isDirty, isSubmitting, dirtyFields } = useFormState({ control });

  // The guard has to be down before the screen can go.
  useLeaveGuard(isDirty && !isSaved);
  const leave = useEffectEvent(useGoBack(DESK_PLACES));
  useEffect(() => {
    if (isSaved) leave();
  }, [isSaved]);

  // What another curator changed in the other fields meanwhile stays.
  const changesIn = (values: PlaceValues): PlaceChanges =>
    Object.fromEntries(
      Object.entries(values).filter(([field]) => dirtyFields[field as keyof PlaceDraft]),
    );

  const submit = handleSubmit((values) =>
    write(() => (id ? update({ id, ...changesIn(values) }) : create({ ...values, clientId })), {
      onSuccess() {
        showToast({ message: t('common.saved'), tone: 'positive' });
        setSaved(true);
      },
      onError({ fields = {} }) {
        const errors = Object.entries(fields);
        errors.forEach(([field, message], index) =>
          setError(field as keyof PlaceDraft, { message }, { shouldFocus: index === 0 }),
        );
        return errors.length > 0;
      },
    }),
  );
  return { save: () => void submit(), isSaving: isSubmitting || isSaved };
}
