import { createHmac } from 'node:crypto';
import { expect, test } from 'vitest';
import { computeWriteMac, deriveBleAuthKey } from './authentication';

const SECRET = '01'.repeat(32);

function computeNodeHmac(text) {
  return createHmac('sha256', Buffer.from(SECRET, 'hex')).update(text).digest('hex');
}

test('derives the key as the protocol specifies', () => {
  expect(deriveBleAuthKey(SECRET, 7)).toBe(computeNodeHmac('swathline-ble:7'));
});

test('computes the write MAC as the protocol specifies', () => {
  expect(computeWriteMac(SECRET, 'ab12', 'writeMap', '{"name":"Zoné"}')).toBe(
    computeNodeHmac('ab12\nwriteMap\n{"name":"Zoné"}'),
  );
});
