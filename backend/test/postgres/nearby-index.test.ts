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

it.each(['', 'other'])('reads tips in index order for category "%s"', async (category) => {
  await insertTipsAlongMeridian(9000);
  const api = await startApi(connectStorage(database.url));
  const querySpy = jest.spyOn(Database.prototype, 'query');

  await api.listTips({ category });

  const [{ text, values }] = querySpy.mock.lastCall!;
  const plan = await database.query(`EXPLAIN ${text}`, values);
  expect(JSON.stringify(plan)).toMatch(new RegExp(`Index Scan using ${INDEX_NAME}.*Order By`));
});

it('keeps the index under 1 MB for 1000 tips inserted along a line', async () => {
  await insertTipsAlongMeridian(1000);

  const [{ byteCount }] = await database.query('SELECT pg_relation_size($1)::int AS "byteCount"', [
    INDEX_NAME,
  ]);

  expect(byteCount).toBeLessThan(1_000_000);
});
