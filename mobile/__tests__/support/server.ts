import { ERRORS } from '@debei/core/errors';

const json = (body, status = 200) =>
  new Response(JSON.stringify(body ?? null), {
    status,
    headers: { 'content-type': 'application/json' },
  });

/** A reply in which the server refuses with one of its error codes. */
export const refusal = (code, fields) => () => {
  const [status, message] = ERRORS[code];
  return json({ code, message, fields }, status);
};

export const page = (items, nextCursor = null) => ({ items, nextCursor });

const matches = (pattern, { route }) =>
  new RegExp(`^${pattern.replace(/:\w+/g, '[^/]+')}$`).test(route);

/**
 * Answers the app's requests. `routes` maps "GET /events/:id" to a reply's body, or to a function
 * of the request that gives one. Anything else is answered with 404.
 */
export function cannedServer(routes) {
  const requests = [];
  const server = {
    routes: { 'GET /health': {}, ...routes },
    reachable: true,
    requestsTo: (pattern) => requests.filter((request) => matches(pattern, request)),
  };

  globalThis.fetch = async (input, init) => {
    const sent = typeof input === 'string' ? new Request(input, init) : input;
    if (!server.reachable) throw new TypeError('Network request failed');
    const url = new URL(sent.url);
    const isJson = sent.headers.get('content-type') === 'application/json';
    const request = {
      route: `${sent.method} ${url.pathname.replace(/^\/api/, '')}`,
      query: Object.fromEntries(url.searchParams),
      headers: Object.fromEntries(sent.headers),
      body: isJson ? JSON.parse(await sent.text()) : undefined,
      signal: sent.signal,
    };
    requests.push(request);

    const pattern = Object.keys(server.routes).find((each) => matches(each, request));
    let reply = server.routes[request.route] ?? server.routes[pattern] ?? refusal('not_found');
    while (typeof reply === 'function') reply = await reply(request);
    return reply instanceof Response ? reply : json(reply);
  };
  return server;
}
