import { startApi } from './support/test-server';
import { createInMemoryStorage } from '../../dev/tips-server/in-memory-storage';

it('returns a JSON 404 for an unknown route', async () => {
  const api = await startApi(createInMemoryStorage());

  const response = await api.http.get('/spots');

  expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

it('returns a generic 500 for an unexpected error', async () => {
  const storage = createInMemoryStorage();
  jest
    .spyOn(storage.tokenRepository, 'insertToken')
    .mockRejectedValue(new Error('internal detail'));
  const api = await startApi(storage);

  const response = await api.requestToken();

  expect(response.status).toBe(500);
  expect(response.body).toEqual({ code: 'internal_error', message: 'Internal server error' });
});

it('serves the OpenAPI page', async () => {
  const api = await startApi(createInMemoryStorage());

  const response = await api.http.get('/docs/');

  expect(response.text).toContain('<title>Fivetill API</title>');
});

it('documents the status that each operation returns for an empty request', async () => {
  const api = await startApi(createInMemoryStorage());

  const { body: document } = await api.http.get('/openapi.json');

  expect.assertions(6);
  for (const [path, operations] of Object.entries<object>(document.paths)) {
    for (const [method, operation] of Object.entries(operations)) {
      const { status } = await api.http[method](path);
      expect(operation.responses).toHaveProperty(String(status));
    }
  }
});
