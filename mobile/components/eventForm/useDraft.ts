import { useFormState, useWatch } from 'react-hook-form';
import { useFieldErrorText } from '@/hooks/useErrorText';
import type { Draft, DraftForm } from './draft';

/** What each part of the form works with. */
export interface DraftProps {
  draft: Draft;
  /** Sets fields that are picked rather than typed, and checks them at once. */
  change: (values: Partial<Draft>) => void;
  errorOf: (field: keyof Draft) => string | undefined;
}

const CHECKED_TOGETHER = ['startAt', 'endAt', 'recurrenceUntil'] as const;

export function useDraft({ control, getValues, setValue, trigger }: DraftForm): DraftProps {
  const errorText = useFieldErrorText();
  const draft = useWatch({ control }) as Draft;
  const { errors } = useFormState({ control });

  function change(values: Partial<Draft>): void {
    const fields = (Object.keys(values) as (keyof Draft)[]).filter(
      (field) => values[field] !== getValues(field),
    );
    for (const field of fields) setValue(field, values[field] ?? null, { shouldDirty: true });
    // Offline the checks may fail to load. Save runs them again.
    trigger([...fields, ...CHECKED_TOGETHER]).catch(() => undefined);
  }

  return { draft, change, errorOf: (field) => errorText(errors[field]?.message) };
}
