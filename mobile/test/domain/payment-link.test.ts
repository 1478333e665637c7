import { parsePaymentLink } from '@/domain/payment-app';

it.each([
  [' mypark:// ', 'mypark://'],
  ['MyPark', 'mypark://'],
  ['MyPark://Pay?Zone=A', 'mypark://Pay?Zone=A'],
  ['pay.example.com/zone/7', 'https://pay.example.com/zone/7'],
  ['filepark://', 'filepark://'],
])('parses %j as %s', (text, expectedLink) => {
  expect(parsePaymentLink(text)).toEqual({ link: expectedLink });
});

it.each([
  ['javascript:alert(1)', 'forbidden_scheme'],
  [' Java\tScript:alert(1)', 'forbidden_scheme'],
  ['FILE:///data', 'forbidden_scheme'],
  ['file', 'forbidden_scheme'],
  ['data:text/html,x', 'forbidden_scheme'],
  ['intent://pay#Intent;end', 'forbidden_scheme'],
  ['my park', 'malformed'],
  ['https://', 'malformed'],
])('rejects %j as %s', (text, expectedError) => {
  expect(parsePaymentLink(text)).toEqual({ error: expectedError });
});

it('rejects a link of more than 500 characters', () => {
  expect(parsePaymentLink(`mypark://${'x'.repeat(500)}`)).toEqual({ error: 'too_long' });
});
