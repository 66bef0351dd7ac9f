import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 4000;
const STATEMENT_TIMEOUT_MS = 30_000;
const LOCK_TIMEOUT_MS = 8000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
const IDLE_CONNECTION_TIMEOUT_MS = 300_000;

const { builtins } = pg.types;
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(builtins.TIMESTAMPTZ);

/** Parses columns into the types that the API sends. */
export const API_TYPE_PARSERS = new pg.TypeOverrides();
API_TYPE_PARSERS.setTypeParser(builtins.INT8, Number);
API_TYPE_PARSERS.setTypeParser(builtins.NUMERIC, Number);
API_TYPE_PARSERS.setTypeParser(builtins.DATE, String);
API_TYPE_PARSERS.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

export function createPool(config: pg.PoolConfig, onError: (error: Error) => void): pg.Pool {
  const pool = new pg.Pool({
    application_name: 'nahar',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    // JIT compilation costs more than any query here takes, and the default page cost assumes spinning disks.
    options: '-c jit=off -c random_page_cost=1.1',
    ...config,
  });
  pool.on('error', onError);
  // The pool listens to idle clients only; an error on a checked-out client would crash the process.
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}
