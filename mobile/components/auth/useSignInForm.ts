import { useEffect, useEffectEvent } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { SignInValues } from '@/forms/accountForms';
import { resolverFor } from '@/forms/resolverFor';
import { needsName, useProgress } from './useProgress';

export type SignInForm = UseFormReturn<SignInValues, unknown, SignInValues> & { asksName: boolean };

/** The form of the current step. Name and address are kept as they are typed. */
export function useSignInForm(): SignInForm {
  const [progress, advance] = useProgress();
  const { form: step, email, displayName } = progress;
  const asksName = step !== 'logIn' && needsName(progress);
  const form = useForm({
    resolver: resolverFor(({ accountForms }) => accountForms.signIn(asksName, step === 'logIn')),
    defaultValues: { displayName, email, password: '' },
  });

  const { subscribe } = form;
  const keep = useEffectEvent((typed: SignInValues) =>
    advance({ email: typed.email, displayName: typed.displayName }),
  );
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => keep(values) }),
    [subscribe],
  );
  return { ...form, asksName };
}
