import { io, type Socket } from 'socket.io-client';

type Headers = Record<string, string>;

/** Talks to a running server as one person, or as nobody without a token. */
export function createClient(url: string, token?: string) {
  async function request(method: string, path: string, body?: unknown, headers: Headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData || body instanceof Uint8Array);
    const response = await fetch(`${url}/api${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : (body as BodyInit),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (answersJson ? response.json() : response.text()),
    };
  }

  /** Gives the body. A refusal is thrown, with `status`, `code` and `fields`. */
  const succeed = (method: string) => async (path: string, body?: unknown, headers?: Headers) => {
    const reply = await request(method, path, body, headers);
    if (reply.status < 400) return reply.body;
    const error = new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    throw Object.assign(error, {
      status: reply.status,
      code: reply.body.code,
      fields: reply.body.fields,
    });
  };

  /** A connected socket. `heard(name)` lists what has arrived under that name. */
  async function connect(options = {}) {
    const socket: Socket = io(url, {
      transports: ['websocket'],
      auth: { token },
      reconnection: false,
      forceNew: true,
      ...options,
    });
    const events: [string, unknown][] = [];
    socket.onAny((name, payload) => events.push([name, payload]));
    await new Promise<void>((resolve, reject) =>
      socket.once('connect', resolve).once('connect_error', reject),
    );
    const heard = (wanted: string) =>
      events.filter(([name]) => name === wanted).map(([, payload]) => payload);
    return Object.assign(socket, { heard });
  }

  return {
    request,
    get: (path: string, headers?: Headers) => succeed('GET')(path, undefined, headers),
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
    connect,
  };
}
