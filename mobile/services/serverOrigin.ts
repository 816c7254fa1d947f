const address = process.env.EXPO_PUBLIC_API_URL;
if (!address) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the Debei server.');

export const serverOrigin: string = new URL(address).origin;
