import { hashClientIp } from '../src/lib/client-ip';

it.each([
  ['192.0.2.1', '::ffff:192.0.2.1'],
  ['2001:db8:0:1::1', '2001:0DB8:0:1:a:b:c:d'],
  ['2001:db8::1', '2001:db8::a:b:c:d'],
])('treats %s and %s as one client', (firstIp, secondIp) => {
  expect(hashClientIp(firstIp, 'secret')).toBe(hashClientIp(secondIp, 'secret'));
});

it.each([
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
  ['2001:db8::1:a:b:c:d', '2001:db8::2:a:b:c:d'],
])('treats %s and %s as different clients', (firstIp, secondIp) => {
  expect(hashClientIp(firstIp, 'secret')).not.toBe(hashClientIp(secondIp, 'secret'));
});

it('depends on the secret', () => {
  expect(hashClientIp('192.0.2.1', 'first')).not.toBe(hashClientIp('192.0.2.1', 'second'));
});
