import { customAlphabet } from 'nanoid';
import { hash, randomBytes, randomUUID } from 'node:crypto';

export const newToken = (): string => randomBytes(32).toString('base64url');
export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

/** A new row's id. A request that is repeated with its `clientId` gets the same one. */
export function idFor(kind: string, creatorId: string, clientId: string | undefined): string {
  if (!clientId) return randomUUID();
  const digits = hash('sha256', `${kind} ${creatorId} ${clientId}`);
  return digits.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** For links that people pass on. Letters and digits only, which no messenger cuts off. */
export const newLinkToken = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  22,
);
