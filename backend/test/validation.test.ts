import type { ApiClient } from './support/api-client';
import { buildNewTip } from './support/builders';
import { startApi } from './support/test-server';
import { createInMemoryStorage } from '../../dev/tips-server/in-memory-storage';

let api: ApiClient;
let token: string;

beforeEach(async () => {
  api = await startApi(createInMemoryStorage());
  token = await api.createToken();
});

function buildExpectedResponse(field: string) {
  return {
    status: 400,
    body: { code: 'invalid_request', field, message: expect.stringContaining(field) },
  };
}

it.each([
  ['text', 'missing', undefined],
  ['text', 'empty', ''],
  ['text', 'blank', ' '.repeat(20)],
  ['text', '9 code points', '🚗'.repeat(9)],
  ['text', '281 code points', 'a'.repeat(281)],
  ['text', 'a string with NUL', 'Free after\u0000 19:00'],
  ['text', 'a string with a lone surrogate', 'Free after 19:00 \uD83D'],
  ['text', 'a number', 12345678901],
  ['lat', 'above 90', 90.001],
  ['lat', 'a string', '48.858'],
  ['lng', 'below -180', -180.001],
  ['lng', 'null', null],
  ['category', 'unknown', 'valet'],
  ['geohash6', 'too long', 'u09tunq'],
  ['id', 'not a UUID', '42'],
  ['deviceId', 'present', 'phone-1'],
])('rejects a post whose %s is %s', async (field, _description, value) => {
  const response = await api.postTip(token, { [field]: value });

  expect(response).toMatchObject(buildExpectedResponse(field));
});

it.each(['{"text":', '[]', 'null'])('rejects the body %s', async (body) => {
  expect(await api.postBody(token, body)).toMatchObject(buildExpectedResponse('body'));
});

it('rejects a body that does not match its Content-Encoding', async () => {
  const response = await api.postTip(token).set('Content-Encoding', 'gzip');

  expect(response).toMatchObject(buildExpectedResponse('body'));
});

it.each([
  ['', 'geohash6'],
  ['geohash6=u09tua', 'geohash6'],
  ['geohash6=u09tu%00', 'geohash6'],
  ['geohash6=u09tun&geohash6=u09tun', 'geohash6'],
  ['geohash6=u09tun&category=valet', 'category'],
])('rejects the query "%s"', async (query, field) => {
  expect(await api.http.get(`/tips?${query}`)).toMatchObject(buildExpectedResponse(field));
});

it.each(['42', '%E0%A4'])('rejects a report of the id %s', async (tipId) => {
  expect(await api.reportTip(token, tipId)).toMatchObject(buildExpectedResponse('id'));
});

it('rejects a delete of an id that is not a UUID', async () => {
  expect(await api.deleteTip(token, '42')).toMatchObject(buildExpectedResponse('id'));
});

it.each([
  [8192, 201],
  [8193, 413],
])('answers a body of %i bytes with %i', async (byteCount, expectedStatus) => {
  const response = await api.postBody(token, JSON.stringify(buildNewTip()).padEnd(byteCount));

  expect(response.status).toBe(expectedStatus);
});
