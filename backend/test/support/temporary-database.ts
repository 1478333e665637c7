import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

const SERVER_URL = process.env.TEST_DATABASE_URL || 'postgres://postgres@127.0.0.1:5432/postgres';

export type TemporaryDatabase = Awaited<ReturnType<typeof createTemporaryDatabase>>;

/** Creates an empty database with a random name on the server at `serverUrl`. */
export async function createTemporaryDatabase(serverUrl = SERVER_URL) {
  const name = `fivetill_test_${randomBytes(6).toString('hex')}`;
  const url = new URL(serverUrl);
  url.pathname = name;

  await executeSql(serverUrl, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`).catch(
    (error) => {
      throw new Error(
        `Cannot create a database on PostgreSQL at ${url.host} (${error.message || error.code}). ` +
          'Start PostgreSQL or set TEST_DATABASE_URL.',
      );
    },
  );

  return {
    url: url.href,
    query: (sql: string, values?: unknown[]) => executeSql(url.href, sql, values),
    drop: () => executeSql(serverUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}

async function executeSql(databaseUrl: string, sql: string, values?: unknown[]) {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}
