import { email, newPassword, password } from '@debei/core/schemas/auth';
import { names } from '@debei/core/schemas/user';
import * as z from 'zod';

const PASSWORDS = { welcome: z.string(), logIn: password, signUp: newPassword, reset: newPassword };

const signIn = (step: keyof typeof PASSWORDS, asksName: boolean) =>
  z.object({
    displayName: asksName ? names.shape.displayName : z.string(),
    email,
    password: PASSWORDS[step],
  });
export type SignInValues = z.infer<ReturnType<typeof signIn>>;

export const accountForms = {
  signIn,
  /** `proof` is the current password or a mailed code. A first password needs neither. */
  passwordChange: (needsProof: boolean) =>
    z.object({ proof: z.string().min(Number(needsProof), 'required'), password: newPassword }),
};
