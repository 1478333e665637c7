import type { HealthRepository } from './storage';
import type { Database } from '../database/database';

export class PostgresHealthRepository implements HealthRepository {
  constructor(private readonly databases: Database[]) {}

  async checkConnections(): Promise<void> {
    await Promise.all(this.databases.map((database) => database.query({ text: 'SELECT 1' })));
  }
}
