/** Edit forms send only what was changed in them, and follow what is changed elsewhere. */
import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

type Form<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  'getValues' | 'reset' | 'subscribe'
>;

const UNDISTURBED = { keepErrors: true, keepFieldsRef: true, keepIsSubmitted: true };

export const isEmpty = (fields: object): boolean => Object.keys(fields).length === 0;

export const changedFields = <Values extends object>(
  before: Values,
  now: Values,
): Partial<Values> =>
  Object.fromEntries(
    Object.entries(now).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field as keyof Values]),
    ),
  ) as Partial<Values>;

interface Keeping<Values> {
  /** Input from before, to start with. */
  restored?: Partial<Values>;
  /** Hears of each change to the input. Undefined once it is as stored. */
  onInput?: (changed: Partial<Values> | undefined) => void;
}

/**
 * Has the untouched fields follow `stored`, which the form started with. Gives the way to cut
 * the form's output down to the fields that were changed.
 */
export function useChanges<Values extends FieldValues>(
  form: Form<Values>,
  stored: Values,
  { restored, onInput }: Keeping<Values> = {},
): <Output extends object>(output: Output) => Partial<Output> {
  const base = useRef(stored);
  const changes = (): Partial<Values> => changedFields(base.current, form.getValues());
  const layOver = (input: Partial<Values>): void =>
    form.reset({ ...base.current, ...input }, { ...UNDISTURBED, keepDefaultValues: true });

  const report = useEffectEvent(() => onInput?.(isEmpty(changes()) ? undefined : changes()));
  const start = useEffectEvent(() => {
    if (restored) layOver(restored);
    return form.subscribe({ formState: { values: true }, callback: () => report() });
  });
  useEffect(() => start(), []);

  const follow = useEffectEvent(() => {
    if (isEmpty(changedFields(base.current, stored))) return;
    const input = changes();
    base.current = stored;
    form.reset(stored, UNDISTURBED);
    layOver(input);
  });
  useEffect(() => follow(), [stored]);

  return <Output extends object>(output: Output) =>
    Object.fromEntries(
      Object.entries(output).filter(([field]) => field in changes()),
    ) as Partial<Output>;
}
