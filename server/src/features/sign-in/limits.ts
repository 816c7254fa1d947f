/**
 * Guessing is bounded for each address, but counted by who guesses, so that a stranger uses up his
 * own allowance and not the owner's. What succeeds costs nothing, so a full venue gets in.
 */
import type { ErrorCode } from '@debei/core/errors';
import { DAY, SECOND } from '@debei/core/time';
import type { Parts } from '../../platform/context';
import { spend, type Rate } from '../../platform/rate-limit';
import { Refusal } from '../../platform/refusal';
import { hashToken } from '../../platform/tokens';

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
/** How long each counts as the owner's after a sign-in from it. */
const FAMILIAR_NETWORK: Rate = { points: 1, seconds: (21 * DAY) / SECOND };
const OWN_DEVICE: Rate = { points: 1, seconds: (180 * DAY) / SECOND };

export interface Caller {
  network: string;
  clientId?: string;
  deviceId?: string;
}

/** Hashed, so that nobody's address is stored. */
export const keysOf = (email: string, { network, clientId, deviceId }: Caller) => ({
  address: hashToken(email),
  network: hashToken(network),
  addressAndNetwork: hashToken(`${email} ${network}`),
  addressAndClient: hashToken(clientId ? `${email} client ${clientId}` : `${email} ${network}`),
  addressAndDevice: hashToken(`${email} device ${deviceId}`),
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

  const networks = limiters('familiar-networks', FAMILIAR_NETWORK);
  const devices = limiters('own-devices', OWN_DEVICE);
  const isOwnDevice = async (email: string, caller: Caller): Promise<boolean> =>
    Boolean(caller.deviceId && (await devices.get(keysOf(email, caller).addressAndDevice)));
  async function trustDevice(email: string, caller: Caller): Promise<void> {
    if (caller.deviceId)
      await devices.set(keysOf(email, caller).addressAndDevice, 0, OWN_DEVICE.seconds);
  }

  const mails = allowance('mails', 'too_many_mails');
  const ownDeviceMails = allowance('ownDeviceMails', 'too_many_mails');
  const passwords = allowance('passwords', 'too_many_passwords');
  const familiarPasswords = allowance('familiarPasswords', 'too_many_passwords');
  const ownDevicePasswords = allowance('ownDevicePasswords', 'too_many_passwords');
  return {
    mailsFor: async (email: string, caller: Caller) =>
      (await isOwnDevice(email, caller)) ? ownDeviceMails : mails,
    ownCodes: allowance('ownCodes', 'invalid_code'),
    othersCodes: allowance('othersCodes', 'invalid_code'),
    /** Guesses from elsewhere cannot bar a device or a network that the owner has signed in from. */
    async passwordsFor(email: string, caller: Caller) {
      if (await isOwnDevice(email, caller)) return ownDevicePasswords;
      const isFamiliar = await networks.get(keysOf(email, caller).addressAndNetwork);
      return isFamiliar ? familiarPasswords : passwords;
    },
    trustDevice,
    /** For whoever has just proved that the address is theirs. */
    async trust(email: string, caller: Caller): Promise<void> {
      await Promise.all([
        trustDevice(email, caller),
        networks.set(keysOf(email, caller).addressAndNetwork, 0, FAMILIAR_NETWORK.seconds),
        familiarPasswords.reset(email, caller),
        ownDevicePasswords.reset(email, caller),
      ]);
    },
  };
}

/** Who is signing in, and what they are allowed. */
export interface Attempt {
  caller: Caller;
  limits: ReturnType<typeof createSignInLimits>;
}
