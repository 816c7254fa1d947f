/**
 * Guessing is bounded for each address, but counted by who guesses, so that a stranger uses up his
 * own allowance and not the owner's. What succeeds costs nothing, so a full venue gets in.
 */
import type { ErrorCode } from '@debei/core/errors';
import type { Parts } from '../../platform/context';
import { spend } from '../../platform/rate-limit';
import { Refusal } from '../../platform/refusal';
import { keysOf, type Caller, type Standing } from './callers';

const SECONDS = 15 * 60;

/** Per 15 minutes, by what is counted together. */
const POINTS = {
  mails: { addressAndClient: 5, addressAndNetwork: 10, address: 30, network: 600 },
  ownDeviceMails: { addressAndDevice: 5, address: 30 },
  ownCodes: { addressAndClient: 5 },
  othersCodes: { addressAndClient: 5, addressAndNetwork: 50, address: 500 },
  // One client leaves its network some tries, and two networks leave the address some.
  passwords: { addressAndClient: 10, addressAndNetwork: 14, address: 30, network: 300 },
  familiarPasswords: { addressAndClient: 10, addressAndNetwork: 14 },
  // Whoever once knew the password may have named any number of devices.
  ownDevicePasswords: { addressAndDevice: 10, address: 30 },
} satisfies Record<string, Partial<Record<Scope, number>>>;
type Scope = keyof ReturnType<typeof keysOf>;

export function createSignInLimits({ limiters }: Pick<Parts, 'limiters'>) {
  function allowance(name: keyof typeof POINTS, code: ErrorCode) {
    const counters = Object.entries(POINTS[name]).map(([scope, points]) => ({
      scope: scope as Scope,
      limiter: limiters(`${name}-${scope}`, { points, seconds: SECONDS }),
    }));
    async function refund(email: string, caller: Caller, spent = counters): Promise<void> {
      const keys = keysOf(email, caller);
      await Promise.all(spent.map(({ scope, limiter }) => limiter.reward(keys[scope])));
    }
    return {
      refund,
      async spend(email: string, caller: Caller): Promise<void> {
        const keys = keysOf(email, caller);
        for (const [index, { scope, limiter }] of counters.entries()) {
          try {
            await spend(limiter, keys[scope], scope === 'network' ? 'too_many_sign_ins' : code);
          } catch (error) {
            // A refused attempt was counted too, and would outlast the refunds of those under way.
            if (error instanceof Refusal) await refund(email, caller, counters.slice(0, index + 1));
            throw error;
          }
        }
      },
      /** All but the network's count, which other addresses share. */
      async reset(email: string, caller: Caller): Promise<void> {
        const keys = keysOf(email, caller);
        const own = counters.filter(({ scope }) => scope !== 'network');
        await Promise.all(own.map(({ scope, limiter }) => limiter.delete(keys[scope])));
      },
    };
  }

  const mails = allowance('mails', 'too_many_mails');
  const ownDeviceMails = allowance('ownDeviceMails', 'too_many_mails');
  const passwords = allowance('passwords', 'too_many_passwords');
  const familiarPasswords = allowance('familiarPasswords', 'too_many_passwords');
  const ownDevicePasswords = allowance('ownDevicePasswords', 'too_many_passwords');
  return {
    mailsFor: (standing: Standing) => (standing === 'device' ? ownDeviceMails : mails),
    ownCodes: allowance('ownCodes', 'invalid_code'),
    othersCodes: allowance('othersCodes', 'invalid_code'),
    /** Guesses from elsewhere cannot bar a device or a network that the owner has signed in from. */
    passwordsFor: (standing: Standing) =>
      ({ device: ownDevicePasswords, network: familiarPasswords, stranger: passwords })[standing],
    /** For whoever has just proved that the address is theirs. */
    async resetPasswords(email: string, caller: Caller): Promise<void> {
      await Promise.all([
        familiarPasswords.reset(email, caller),
        ownDevicePasswords.reset(email, caller),
      ]);
    },
    /** A new password ends all mails, so they must not stand in the way of the next. */
    resetMails: (email: string, caller: Caller) => mails.reset(email, caller),
  };
}

/** Who is signing in, and what they are allowed. */
export interface Attempt {
  caller: Caller;
  limits: ReturnType<typeof createSignInLimits>;
}
