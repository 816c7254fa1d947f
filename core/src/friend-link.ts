/** The link in someone's QR code, and usernames as people type them. */

/** A username as it is stored: people type it in any case, with or without the @. */
export const plainUsername = (typed: string): string =>
  typed.trim().replace(/^@\s*/, '').toLowerCase();

export const friendLink = (origin: string, username: string): string => `${origin}/u/${username}`;

/** The username in a friend link of one of `origins`, or null for any other text. */
export function usernameInLink(text: string, origins: readonly string[]): string | null {
  const [, origin, username] =
    /^(.+)\/u\/([\w.]+)\/?(?:[?#].*)?$/.exec(text.trim().toLowerCase()) ?? [];
  return username && origins.some((known) => known.toLowerCase() === origin) ? username : null;
}
