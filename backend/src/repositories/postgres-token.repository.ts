import type { TokenRepository } from './storage';
import type { Database } from '../database/database';

export class PostgresTokenRepository implements TokenRepository {
  constructor(private readonly database: Database) {}

  async insertToken(tokenHash: string): Promise<void> {
    await this.database.query({
      text: 'INSERT INTO tokens (token_hash) VALUES ($1)',
      values: [tokenHash],
    });
  }

  async hasToken(tokenHash: string): Promise<boolean> {
    const { rowCount } = await this.database.query({
      text: 'SELECT 1 FROM tokens WHERE token_hash = $1',
      values: [tokenHash],
    });
    return rowCount === 1;
  }
}
