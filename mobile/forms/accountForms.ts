import { email, newPassword, password } from '@debei/core/schemas/auth';
import { names } from '@debei/core/schemas/user';
import * as z from 'zod';

const signIn = (asksName: boolean, asksPassword: boolean) =>
  z.object({
    displayName: asksName ? names.shape.displayName : z.string(),
    email,
    password: asksPassword ? password : z.string(),
  });
export type SignInValues = z.infer<ReturnType<typeof signIn>>;

export const accountForms = {
  signIn,
  newPassword: z.object({ password: newPassword }),
  /** `proof` is the current password or a mailed code. A first password needs neither. */
  passwordChange: (needsProof: boolean) =>
    z.object({ proof: z.string().min(Number(needsProof), 'required'), password: newPassword }),
};
