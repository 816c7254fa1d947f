/** The part that we use of a library which ships no types. */
declare module 'web-push' {
  interface Keys {
    publicKey: string;
    privateKey: string;
  }
  export function generateVAPIDKeys(): Keys;
  export function generateRequestDetails(
    subscription: { endpoint: string; keys: { p256dh: string; auth: string } },
    payload: string,
    options: { vapidDetails: Keys & { subject: string }; TTL: number; urgency: 'high' },
  ): { headers: Record<string, string | number>; body: Buffer };
}
