import { Kysely, sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { API_TYPE_PARSERS, createPool } from './pool';
import { camelCaseResultsPlugin, SnakeCaseDialect } from './snake-case';
import type { Database, Tables } from './tables';

/** Bounds the memory that prepared statements take in each PostgreSQL backend. */
const MAX_PREPARED_STATEMENT_COUNT = 500;
const MAX_PREPARED_PARAMETER_COUNT = 100;

const CUSTOM_PLAN_COMMENT = '/* custom plan */';

/** Marks a statement whose best plan depends on its parameters, so that it is planned at each execution. */
export const CUSTOM_PLAN = sql.raw(CUSTOM_PLAN_COMMENT);

/** Names each distinct statement, so that a connection parses it once. Kysely sends unnamed statements. */
function createPreparingPool(pool: pg.Pool): PostgresPool {
  const statementNames = new Map<string, string>();

  function getStatementName(text: string, parameterCount: number): string | undefined {
    if (parameterCount === 0 || parameterCount > MAX_PREPARED_PARAMETER_COUNT) return undefined;
    if (text.includes(CUSTOM_PLAN_COMMENT)) return undefined;
    if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENT_COUNT) {
      statementNames.set(text, `statement_${statementNames.size}`);
    }
    return statementNames.get(text);
  }

  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client.query({ text, values, name: getStatementName(text, values.length) });
      return { query: query as unknown as PostgresPoolClient['query'], release: client.release };
    },
  };
}

export function createDatabase(config: pg.PoolConfig, onError: (error: Error) => void): Database {
  const pool = createPool({ ...config, types: API_TYPE_PARSERS }, onError);
  return new Kysely<Tables>({
    dialect: new SnakeCaseDialect({ pool: createPreparingPool(pool) }),
    plugins: [camelCaseResultsPlugin],
  });
}
