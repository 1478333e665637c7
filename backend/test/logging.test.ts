import { buildNewTip } from './support/builders';
import { startApi } from './support/test-server';
import { waitUntil } from './support/wait-until';
import { createInMemoryStorage } from '../../dev/tips-server/in-memory-storage';
import { createLogger } from '../src/lib/logger';

async function startLoggingApi(storage = createInMemoryStorage()) {
  const lines: string[] = [];
  const api = await startApi(storage, {
    logger: createLogger('info', { write: (line) => lines.push(line) }),
  });
  const token = await api.createToken();

  /** Returns the entry of the first request after the sign-in. */
  async function readLogEntry() {
    await waitUntil(() => lines.length === 2);
    return JSON.parse(lines[1]!);
  }
  return { api, token, readLogEntry };
}

function buildExpectedEntry(method: string, route: string | undefined, statusCode: number) {
  return {
    level: 30,
    time: expect.any(Number),
    pid: process.pid,
    hostname: expect.any(String),
    req: { method },
    res: { route, statusCode },
    responseTime: expect.any(Number),
    msg: 'request completed',
  };
}

it('logs a read without its geohash or client IP', async () => {
  const { api, readLogEntry } = await startLoggingApi();

  await api.listTips();

  expect(await readLogEntry()).toEqual(buildExpectedEntry('GET', '/tips', 200));
});

it('logs a post without its token or text', async () => {
  const { api, token, readLogEntry } = await startLoggingApi();

  await api.postTip(token);

  expect(await readLogEntry()).toEqual(buildExpectedEntry('POST', '/tips', 201));
});

it('logs malformed JSON without the body', async () => {
  const { api, token, readLogEntry } = await startLoggingApi();

  await api.postBody(token, '{"text": Free after 19:00');

  expect(await readLogEntry()).toEqual(buildExpectedEntry('POST', undefined, 400));
});

it('logs an unknown route without its path', async () => {
  const { api, readLogEntry } = await startLoggingApi();

  await api.http.get('/cells/u09tun');

  expect(await readLogEntry()).toEqual(buildExpectedEntry('GET', undefined, 404));
});

it('logs the code of a database error without the values that it quotes', async () => {
  const { text } = buildNewTip();
  const storage = createInMemoryStorage();
  const error = Object.assign(new Error(`invalid input: "${text}"`), {
    code: '23514',
    detail: text,
  });
  jest.spyOn(storage.tipRepository, 'insertTip').mockRejectedValue(error);
  const { api, token, readLogEntry } = await startLoggingApi(storage);

  await api.postTip(token);

  const entry = await readLogEntry();
  expect(entry.err.code).toBe('23514');
  expect(JSON.stringify(entry)).not.toContain(text);
});
