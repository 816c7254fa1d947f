/** The server that serves the page also serves the API. */
export const serverOrigin: string = window.location.origin;
