import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isPublicAddress, judgeAddress } from './address-rule';

const words = (text) => text.trim().split(/\s+/);

test('only addresses of the open internet are public', () => {
  const inner = words(`
    0.0.0.0 10.1.2.3 100.64.0.1 127.0.0.1 127.255.0.9 169.254.0.1 172.16.0.1 172.31.255.255
    192.0.0.8 192.0.2.1 192.168.0.1 198.18.0.1 224.0.0.1 240.0.0.1 255.255.255.255
    :: ::1 ::7f00:1 ::ffff:10.0.0.1 64:ff9b::a00:1 2001::1 2001:db8::1 2002:a00:1:: fc00::1
    fe80::1 fe80::1%eth0 fec0::1 ff02::1 4000::1 example.org`);
  const open = words('11.0.0.1 100.128.0.1 172.15.255.255 172.32.0.1 2a01:4f8::1');
  expect([...inner, ...open].filter(isPublicAddress)).toEqual(open);
});

test('no spelling of an inner address passes', () => {
  const byte = fc.nat(255);
  fc.assert(
    fc.property(fc.constantFrom(10, 127), byte, byte, byte, (...bytes) => {
      const number = bytes.reduce((sum, part) => sum * 256 + part);
      const dotted = bytes.join('.');
      const octal = bytes.map((part) => `0${part.toString(8)}`).join('.');
      const hex = `0x${number.toString(16)}`;
      for (const host of [
        number,
        hex,
        octal,
        `${dotted}.`,
        `[::ffff:${dotted}]`,
        `a.org@${dotted}`,
      ])
        expect(judgeAddress(`http://${host}/`, ['a.org'])).toBe('not_public');
    }),
  );
});

test.each([
  ['https://example.org/feed.ics', 'if_public'],
  ['http://Calendar.Intern:8080/', 'listed'],
  ['http://calendar.intern.example.org/', 'if_public'],
  ['https://10.0.0.7/', 'listed'],
  ['http://10.0.0.7/', 'not_public'],
  ['http://[fd00::7]/', 'listed'],
  ['ftp://calendar.intern/', 'bad_address'],
  ['file:///feed.ics', 'bad_address'],
  ['example.org', 'bad_address'],
])('%s is %s', (address, verdict) => {
  expect(judgeAddress(address, ['calendar.intern', '10.0.0.7:443', 'fd00::7'])).toBe(verdict);
});
