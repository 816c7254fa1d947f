/**
 * Guessing is bounded for each address, but counted by who guesses, so that a stranger uses up his
 * own allowance and not the owner's. What succeeds costs nothing, so a full venue gets in.
 */
import type { ErrorCode } from '@debei/core/errors';
import type { Parts } from '../../platform/context';
import { spend, type Rate } from '../../platform/rate-limit';
import { Refusal } from '../../platform/refusal';
import { hashToken } from '../../platform/tokens';

const SECONDS = 15 * 60;

/** Per 15 minutes, by what is counted together. */
const POINTS = {
  mails: { addressAndClient: 5, addressAndNetwork: 10, address: 30, network: 600 },
  ownCodes: { addressAndClient: 5 },
  othersCodes: { addressAndClient: 5, addressAndNetwork: 50, address: 500 },
  // One client leaves its network some tries, and two networks leave the address some.
  passwords: { addressAndClient: 10, addressAndNetwork: 14, address: 30, network: 300 },
  familiarPasswords: { addressAndClient: 10, addressAndNetwork: 14 },
} satisfies Record<string, Partial<Record<Scope, number>>>;
/** How long a network counts as the owner's after a sign-in from it. */
const FAMILIAR: Rate = { points: 1, seconds: 21 * 24 * 60 * 60 };

export interface Caller {
  network: string;
  clientId?: string;
}

/** Hashed, so that nobody's address is stored. */
export const keysOf = (email: string, { network, clientId }: Caller) => ({
  address: hashToken(email),
  network: hashToken(network),
  addressAndNetwork: hashToken(`${email} ${network}`),
  addressAndClient: hashToken(clientId ? `${email} client ${clientId}` : `${email} ${network}`),
});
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

  const familiar = limiters('familiar-networks', FAMILIAR);
  const passwords = allowance('passwords', 'too_many_passwords');
  const familiarPasswords = allowance('familiarPasswords', 'too_many_passwords');
  return {
    mails: allowance('mails', 'too_many_mails'),
    ownCodes: allowance('ownCodes', 'invalid_code'),
    othersCodes: allowance('othersCodes', 'invalid_code'),
    /** Guesses from everywhere else cannot bar a network that the owner has signed in from. */
    passwordsFor: async (email: string, caller: Caller) =>
      (await familiar.get(keysOf(email, caller).addressAndNetwork)) ? familiarPasswords : passwords,
    /** For whoever has just proved that the address is theirs. */
    async trust(email: string, caller: Caller): Promise<void> {
      await Promise.all([
        familiar.set(keysOf(email, caller).addressAndNetwork, 0, FAMILIAR.seconds),
        familiarPasswords.reset(email, caller),
      ]);
    },
  };
}

/** Who is signing in, and what they are allowed. */
export interface Attempt {
  caller: Caller;
  limits: ReturnType<typeof createSignInLimits>;
}
