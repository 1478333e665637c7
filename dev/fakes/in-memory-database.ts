import initSqlJs from 'sql.js';

import type { Database, SqlValue } from '@/ports/database';

/** Real SQLite, compiled to WebAssembly, for tests and benchmarks under Node. */
export async function openInMemoryDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs();
  const database = new sqlJs.Database();

  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
    },
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const statement = database.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
  };
}
