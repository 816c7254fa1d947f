import type { ErrorCode } from '@debei/core/errors';
import { RATES } from '@debei/core/limits';
import { isIPv6 } from 'node:net';
import type { Parts } from '../../platform/context';
import { spend } from '../../platform/rate-limit';
import { Refusal } from '../../platform/refusal';
import { hashToken } from '../../platform/tokens';

/** One IPv6 subscriber has a whole /64 to pick addresses from. */
export function networkOf(ip: string): string {
  if (!isIPv6(ip) || ip.includes('.')) return ip;
  const [head = [], tail = []] = ip.split('::').map((half) => half.split(':').filter(Boolean));
  const zeros = Array<string>(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail]
    .slice(0, 4)
    .map((group) => parseInt(group, 16))
    .join(':');
}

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
