// The page's host also serves the API, on the same port unless the setting names another.
const address = new URL(window.location.origin);
address.port = process.env.EXPO_PUBLIC_API_PORT ?? address.port;

export const serverOrigin: string = address.origin;
