export const USERNAME_LENGTH = { min: 3, max: 30 };

const SPELLED_OUT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };

/** "Jörg Müller" gives "joerg.mueller". Null if too little of the name can be spelled that way. */
export function usernameFrom(name: string, suffix = ''): string | null {
  const stem = name
    .normalize('NFC')
    .toLowerCase()
    .replace(/[äöüß]/g, (letter) => SPELLED_OUT[letter] ?? '')
    .normalize('NFD')
    .replace(/[^a-z0-9\s._-]/g, '')
    .replace(/[\s._-]+/g, '.')
    .slice(0, USERNAME_LENGTH.max - suffix.length)
    .replace(/^\.|\.$/g, '');
  return stem && stem.length + suffix.length >= USERNAME_LENGTH.min ? stem + suffix : null;
}

/** Whether it is still the one that an account without a name starts with. */
export const isStandInUsername = (username: string): boolean => /^gast\d{8}$/.test(username);
