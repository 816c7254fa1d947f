import { expect, it } from 'vitest';
import { friendLink, usernameIn, usernameInLink } from './friend-link';

const origin = 'https://debei.example';

it.each([
  [friendLink(origin, 'mara.k_66'), 'mara.k_66'],
  [' HTTPS://DEBEI.EXAMPLE/U/MARA/?from=poster ', 'mara'],
  ['https://other.example/u/mara', null],
  ['https://debei.example.other.example/u/mara', null],
  [`${origin}/i/mara`, null],
  [`${origin}/u/mara/more`, null],
  [`${origin}/u/..`, null],
  ['WIFI:S:Flat;T:WPA;P:secret;;', null],
])('reads %s as %s', (text, username) => {
  expect(usernameInLink(text, origin)).toBe(username);
});

it.each([
  ['https://debei.example/u/lea_igb', 'lea_igb'],
  ['debei.example/u/Lea_igb/', 'lea_igb'],
  ['Add me on Debei! (https://debei.example/u/lea_igb?from=chat)', 'lea_igb'],
  ['@Lea_igb', 'lea_igb'],
  ['https://other.example/u/lea_igb', 'https://other.example/u/lea_igb'],
])('reads the pasted %s', (pasted, username) => {
  expect(usernameIn(pasted, 'https://debei.example')).toBe(username);
});
