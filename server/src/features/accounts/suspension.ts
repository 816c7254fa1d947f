/** What a suspended member is told, by mail and when they try to sign in. */
import type { Parts } from '../../platform/context';
import { contactAddress } from '../../platform/operator';
import { Refusal } from '../../platform/refusal';
import type { UserRow } from './tables';

const en = {
  title: 'Your account is suspended',
  contact: (address: string) => `If you think that this is a mistake, write to ${address}.`,
};

const de: typeof en = {
  title: 'Dein Konto ist gesperrt',
  contact: (address) => `Wenn du das für einen Fehler hältst, schreib an ${address}.`,
};

export function suspensionWords(
  { settings }: Pick<Parts, 'settings'>,
  { locale, suspendedFor }: UserRow,
): { title: string; body: string } {
  const { title, contact } = { de, en }[locale];
  const address = contactAddress(settings);
  return { title, body: [suspendedFor, address && contact(address)].filter(Boolean).join(' ') };
}

export function refuseSuspended(ctx: Pick<Parts, 'settings'>, user: UserRow): void {
  if (!user.suspendedAt) return;
  const { title, body } = suspensionWords(ctx, user);
  throw new Refusal('account_suspended', { message: `${title}. ${body}`.trim() });
}
