import { email, newPassword, password } from '@debei/core/schemas/auth';
import * as z from 'zod';

export const accountForms = {
  email: z.object({ email }),
  logIn: z.object({ email, password }),
  newPassword: z.object({ email, password: newPassword }),
  /** `proof` is the current password or a mailed code. A first password needs neither. */
  passwordChange: (needsProof: boolean) =>
    z.object({ proof: z.string().min(Number(needsProof), 'required'), password: newPassword }),
};
