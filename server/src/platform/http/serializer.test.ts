import { expect, test } from 'vitest';
import { serializerFor } from './serializer';
import * as z from 'zod';

test('a field that the schema does not name is not sent, at any depth', () => {
  const schema = z.object({
    host: z.object({ name: z.string() }).nullable(),
    tags: z.array(z.object({ id: z.int() })),
  });
  const reply = {
    host: { name: 'Mara "M"', email: 'secret' },
    tags: [{ id: 1, key: 'secret' }],
    key: 'secret',
  };
  expect(JSON.parse(serializerFor(schema)(reply))).toEqual({
    host: { name: 'Mara "M"' },
    tags: [{ id: 1 }],
  });
});

test('text is escaped beside ids, days and keywords, which may be null', () => {
  const schema = z.object({
    id: z.guid().nullable(),
    day: z.iso.date(),
    answer: z.enum(['going']).nullable(),
    link: z.url(),
  });
  const reply = { id: null, day: '2027-06-05', answer: 'going', link: 'https://example.org/"\\' };
  expect(JSON.parse(serializerFor(schema)(reply))).toEqual(reply);
});
