import { DatabaseError, Pool, type QueryConfig, type QueryResult, type QueryResultRow } from 'pg';
import type { Logger } from 'pino';

import { UnavailableError } from '../errors/api.error';

const MAX_CONNECTION_COUNT = 10;

// A query fails within CONNECTION_TIMEOUT_MS + RESPONSE_TIMEOUT_MS, which must stay under 3 s.
const CONNECTION_TIMEOUT_MS = 1000;
/** Enforced by PostgreSQL, which cancels the statement. */
const STATEMENT_TIMEOUT_MS = 1500;
/** Enforced by the driver, for a server that does not respond at all. */
const RESPONSE_TIMEOUT_MS = 1750;

/**
 * The SQLSTATE classes connection exception (08), transaction rollback (40), insufficient resources
 * (53), object not in prerequisite state (55) and operator intervention (57), and a write to a
 * read-only server during a failover (25006).
 */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|55|57|25006)/;

/** A connection pool whose queries fail quickly with UnavailableError during an outage. */
export class Database {
  private readonly pool: Pool;

  constructor(databaseUrl: string, logger: Logger) {
    this.pool = new Pool({
      connectionString: databaseUrl,
      max: MAX_CONNECTION_COUNT,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      statement_timeout: STATEMENT_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
    });
    this.pool.on('error', (error) => logger.warn({ err: error }, 'idle database connection lost'));
  }

  async query<Row extends QueryResultRow>(config: QueryConfig): Promise<QueryResult<Row>> {
    try {
      return await this.pool.query<Row>(config);
    } catch (error) {
      throw translateError(error as NodeJS.ErrnoException);
    }
  }

  close(): Promise<void> {
    return this.pool.end();
  }
}

function translateError(error: NodeJS.ErrnoException): Error {
  // pg raises DatabaseError for a server's response, and other errors for sockets and timeouts.
  const isTransient =
    !(error instanceof DatabaseError) || TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
  return isTransient ? new UnavailableError(error.code ?? error.message) : error;
}
