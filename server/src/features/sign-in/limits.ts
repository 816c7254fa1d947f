import type { ErrorCode } from '@debei/core/errors';
import { RATES } from '@debei/core/limits';

import type { Parts } from '../../platform/context';
import { spend } from '../../platform/rate-limit';
import { Refusal } from '../../platform/refusal';
import { hashToken } from '../../platform/tokens';

export function createSignInLimits({ limiters }: Pick<Parts, 'limiters'>) {
  /** Keys are hashed, so that the counters hold nobody's address. */
  function allowance(name: keyof typeof RATES, code: ErrorCode) {
    const limiter = limiters(name, RATES[name]);
    const refund = async (key: string): Promise<void> =>
      void (await limiter.reward(hashToken(key)));
    return {
      refund,
      reset: async (key: string): Promise<void> => void (await limiter.delete(hashToken(key))),
      async spend(key: string): Promise<void> {
        try {
          await spend(limiter, hashToken(key), code);
        } catch (error) {
          // A refused attempt was counted too, and would outlast the refunds of those under way.
          if (error instanceof Refusal) await refund(key);
          throw error;
        }
      },
    };
  }
  return {
    requests: allowance('signInRequests', 'too_many_sign_ins'),
    mails: allowance('signInMails', 'too_many_mails'),
    passwords: allowance('wrongPasswords', 'too_many_passwords'),
  };
}

export type SignInLimits = ReturnType<typeof createSignInLimits>;
