/** The link in someone's QR code, and usernames as people type them. */

/** A username as it is stored: people type it in any case, with or without the @. */
export const plainUsername = (typed: string): string =>
  typed.trim().replace(/^@\s*/, '').toLowerCase();

export const friendLink = (origin: string, username: string): string => `${origin}/u/${username}`;

/** The username in a friend link of the server at `origin`, or null for any other text. */
export function usernameInLink(text: string, origin: string): string | null {
  const [link, start] = [text.trim().toLowerCase(), friendLink(origin, '').toLowerCase()];
  if (!link.startsWith(start)) return null;
  return /^([\w.]{3,})\/?(?:[?#].*)?$/.exec(link.slice(start.length))?.[1] ?? null;
}
