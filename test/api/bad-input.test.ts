/** Seeded malformed, oversized and hostile input, made for each route from its own description. */
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { at } from '../support/clock';
import { useServer } from '../support/use-server';

const server = useServer();

const ODD_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '%',
  '%00',
  '\\',
  "'; drop table users; --",
  '<script>alert(1)</script>',
  '__proto__',
  'constructor',
  '{"a":1}',
  'a\r\nBcc: b@example.org',
  '🎉'.repeat(90),
  'x'.repeat(3000),
  'NaN',
  '-1',
  '1e99',
  '99999999999',
  '0000-00-00',
  '2027-02-30',
  '2000-01-01',
  '2099-12-31',
  '9999-12-31T23:59:59Z',
  '2099-12-31T23:59:59-23:59',
  'W10',
  'bnVsbA',
  '00000000-0000-0000-0000-000000000000',
];
const odd = fc.oneof(
  fc.constantFrom(...ODD_TEXTS),
  fc.constantFrom(null, true, -1, 0.5, 2 ** 53, 1e308, [], {}),
  fc.jsonValue({ maxDepth: 2 }),
);

let paths;
beforeAll(async () => void ({ paths } = await server.anonymous.get('/openapi.json')));

/** A curator with one of everything, so that input gets past the access checks. */
async function someoneWithEverything() {
  const [me, friend] = [await server.curator(), await server.member()];
  await server.befriend(me, friend);
  const [place, group, listed] = [
    await server.place(),
    await server.group(me, [friend]),
    await server.publicEvent(),
  ];
  const own = await me.post('/events', {
    title: 'Mine',
    startAt: at('2027-06-02 19:00'),
    recurrence: 'weekly',
    placeId: place.id,
    visibility: 'public-request',
  });
  const { token } = await me.post(`/events/${own.id}/invite-link`);
  const idsFor = (path) =>
    /places/.test(path)
      ? [place.id]
      : /groups/.test(path)
        ? [group.id, friend.id]
        : [own.id, listed.id, friend.id];
  return { me, own, idsFor, words: ['Merzig', friend.username, token] };
}

/** Mostly values that fit the schema, so that the odd one reaches the service behind it. */
function nearlyValid(schema, known) {
  const fitting = () => {
    const choices = schema.anyOf ?? schema.oneOf;
    if (choices) return fc.oneof(...choices.map((choice) => nearlyValid(choice, known)));
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if (schema.items) return fc.array(nearlyValid(schema.items, known), { maxLength: 2 });
    if (schema.properties) {
      const required = schema.required ?? [];
      const names = Object.keys(schema.properties);
      return fc
        .subarray(names, { maxLength: Math.min(3, names.length) })
        .chain((chosen) =>
          fc.record(
            Object.fromEntries(
              [...required, ...chosen].map((name) => [
                name,
                nearlyValid(schema.properties[name], known),
              ]),
            ),
          ),
        );
    }
    const examples = {
      uuid: known.ids,
      date: ['2027-06-02', '2027-06-09'],
      'date-time': [at('2027-06-02 19:00'), at('2027-06-03 01:00')],
      email: ['someone@example.org'],
      boolean: [true, false],
      integer: [0, 1, 20],
      number: [6.99, 49.3],
      null: [null],
    };
    return fc.constantFrom(...(examples[schema.format] ?? examples[schema.type] ?? known.words));
  };
  return fc.oneof({ arbitrary: fitting(), weight: 4 }, { arbitrary: odd, weight: 1 });
}

function parametersIn(place, { parameters = [] }, known) {
  const here = parameters.filter((parameter) => parameter.in === place);
  return fc.record(
    Object.fromEntries(here.map(({ name, schema }) => [name, nearlyValid(schema, known)])),
    {
      requiredKeys: here.filter(({ required }) => required).map(({ name }) => name),
    },
  );
}

const inAddress = (value) =>
  encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());

test('no route answers odd input with a fault', { timeout: 180_000 }, async () => {
  const faults = [];
  const statuses = new Set();
  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, operation] of Object.entries(operations)) {
      const { me, idsFor, words } = await someoneWithEverything();
      const known = { ids: idsFor(path), words };
      const bodySchema = operation.requestBody?.content['application/json']?.schema;
      const requests = fc.record({
        params: parametersIn('path', operation, known),
        query: parametersIn('query', operation, known),
        body: method === 'get' ? fc.constant(undefined) : nearlyValid(bodySchema ?? {}, known),
      });
      const takesInput =
        bodySchema || operation.parameters?.some((parameter) => parameter.in === 'query');
      for (const { params, query, body } of fc.sample(requests, takesInput ? 60 : 10)) {
        const search = Object.entries(query)
          .map(([name, value]) => `${name}=${inAddress(value)}`)
          .join('&');
        const address = `${path.replace(/^\/api/, '').replace(/{(\w+)}/g, (_, name) => inAddress(params[name]))}?${search}`;
        const { status, body: reply } = await me.request(method.toUpperCase(), address, body);
        statuses.add(status);
        if (status >= 500 || (status >= 400 && !reply.code))
          faults.push({ status, method, address: address.slice(0, 200), body });
      }
    }
  }
  expect(faults).toEqual([]);
  expect([...statuses]).toEqual(expect.arrayContaining([200, 201, 204, 400, 404]));
});

test('broken bodies are refused on every POST, PUT and PATCH', { timeout: 90_000 }, async () => {
  const bodies = [
    ['application/json', '{"title":'],
    ['application/json', '{"__proto__":{"role":"curator"}}'],
    ['application/json', '['.repeat(30_000)],
    ['multipart/form-data', 'no boundary'],
    [
      'multipart/form-data; boundary=x',
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut off',
    ],
  ];
  const accepted = [];
  for (const [path, operations] of Object.entries(paths)) {
    for (const method of Object.keys(operations).filter((name) => name.startsWith('p'))) {
      const me = await server.curator();
      const address = path.replace(/^\/api/, '').replace(/{\w+}/g, me.id);
      for (const [type, text] of bodies) {
        const { status } = await me.request(method.toUpperCase(), address, Buffer.from(text), {
          'content-type': type,
        });
        if (status < 400 || status >= 500) accepted.push({ status, method, path, type });
      }
    }
  }
  expect(accepted).toEqual([]);
});

test.each(['x', '49', '49;', '91;7', 'NaN;NaN', '49;7;1'])(
  'the position "%s" is refused by name',
  async (position) => {
    const me = await server.member();
    await expect(me.get('/events', { 'Geo-Position': position })).rejects.toMatchObject({
      fields: { 'Geo-Position': 'invalid' },
    });
  },
);

test('no socket event answers odd input with a fault, and an oversized one only closes its socket', async () => {
  const { me, own } = await someoneWithEverything();
  const socket = await me.connect();
  const known = { ids: [own.id, own.chatChannelId], words: ['Hello', 'again'] };
  const uuid = { format: 'uuid' };
  const events = {
    join: { channelId: uuid },
    watch: { eventId: uuid },
    message: { channelId: uuid, clientId: {}, text: {} },
  };
  const codes = new Set();
  for (const [name, properties] of Object.entries(events)) {
    for (const payload of fc.sample(
      nearlyValid({ properties, required: Object.keys(properties) }, known),
      80,
    )) {
      codes.add((await socket.emitWithAck(name, payload)).code ?? 'ok');
    }
  }
  expect([...codes].sort()).toEqual(['invalid_input', 'not_found', 'ok']);

  socket.emit('message', { clientId: 'a', text: 'x'.repeat(100_000) });
  await expect.poll(() => socket.connected).toBe(false);
  await expect(me.connect({ auth: { token: { $ne: null } } })).rejects.toThrow('unauthorized');
  expect((await me.connect()).connected).toBe(true);
});
