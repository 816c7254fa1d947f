import fc from 'fast-check';
import { expect, test } from 'vitest';
import { names } from './schemas/user';
import { usernameFrom } from './username';

test.each([
  ['Jörg Müller-Weiß', 'joerg.mueller.weiss'],
  ["  Zoé O'Neil 🎉", 'zoe.oneil'],
  ['Jo', null],
  ['...', null],
])('%s gives the username %s', (name, username) => expect(usernameFrom(name)).toBe(username));

test('a username that is offered is one that is accepted', () => {
  const name = fc.oneof(fc.string({ maxLength: 60, size: 'max' }), fc.string({ unit: 'grapheme' }));
  fc.assert(
    fc.property(name, fc.constantFrom('', '7', '123'), (text, suffix) => {
      const offered = usernameFrom(text, suffix);
      if (offered) expect(names.shape.username.parse(offered)).toBe(offered);
    }),
  );
});

test.each(['👩‍👩‍👧', 'علی‌رضا', '李'])('%s stays a name as it is', (name) =>
  expect(names.shape.displayName.parse(name)).toBe(name),
);
