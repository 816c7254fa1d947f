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

/** What is pasted as a username may be a friend link, also within the message that it came in. */
export function usernameIn(pasted: string, origin: string): string {
  const [scheme] = origin.split('//');
  const links = pasted
    .split(/[\s<>()"',!]+/)
    .map((word) => word.replace(/^(https?:\/\/)?/i, `${scheme}//`));
  return links.map((link) => usernameInLink(link, origin)).find(Boolean) ?? plainUsername(pasted);
}
