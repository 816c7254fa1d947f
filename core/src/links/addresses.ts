/** Where a shared link leads, from the server's page and from the app alike. */

/** Messengers often take the punctuation after a link for a part of it. */
export const linkTokenIn = (segment: string): string | null =>
  /^[A-Za-z0-9]{22}(?![A-Za-z0-9])/.exec(segment)?.[0] ?? null;

export const joinPath = (token: string): string => `/sign-in?invite=${token}`;

export const installedAppUrl = (token: string): string => `debei://i/${token}`;
