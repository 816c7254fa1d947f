export const PASSWORD_LENGTH = { min: 8, max: 200 };
export const CODE_LENGTH = 8;
/** How long a mailed link and its code last. */
export const SIGN_IN_MINUTES = 15;

/** A code may be typed or pasted in any case, with any dash or spaces. */
export const bareCode = (typed: string): string => typed.toUpperCase().replace(/[^A-Z0-9]/g, '');
