import { Database } from '../../src/database/database';
import { connectStorage, setUpDatabase } from '../support/test-database';
import { startApi } from '../support/test-server';

const INDEX_NAME = 'tips_visible_unit_vector_index';

const database = setUpDatabase();

afterEach(() => jest.restoreAllMocks());

async function insertTipsAlongMeridian(tipCount: number) {
  await database.query(
    `INSERT INTO tips (id, geohash6, lat, lng, category, text, created_at, author_hash)
     SELECT gen_random_uuid(), 'u09tun', n / 100.0, 2, 'other', 'Free on Sundays.', now(), ''
     FROM generate_series(1, $1) AS n`,
    [tipCount],
  );
  await database.query('ANALYZE tips');
}

it('answers the nearby query from the GiST index', async () => {
  await insertTipsAlongMeridian(5000);
  const api = await startApi(connectStorage(database.url));
  const querySpy = jest.spyOn(Database.prototype, 'query');

  await api.listTips();

  const [{ text, values }] = querySpy.mock.lastCall!;
  const plan = await database.query(`EXPLAIN ${text}`, values);
  expect(JSON.stringify(plan)).toContain(INDEX_NAME);
});

it('keeps the index under 1 MB for 1000 tips inserted along a line', async () => {
  await insertTipsAlongMeridian(1000);

  const [{ byteCount }] = await database.query('SELECT pg_relation_size($1)::int AS "byteCount"', [
    INDEX_NAME,
  ]);

  expect(byteCount).toBeLessThan(1_000_000);
});
