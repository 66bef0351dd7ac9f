import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** Encodes a `jsonb` parameter; pg would send a JavaScript array as a PostgreSQL array. */
export function toJsonb<Value>(value: Value): RawBuilder<Value> {
  return sql`${JSON.stringify(value)}::jsonb`;
}

/** Like `in`, but with one parameter: valid for an empty list, and one prepared statement for any length. */
export function equalsAny(column: string, values: readonly unknown[]): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} = any(${values})`;
}

/** The database's time, `seconds` ago. Server processes may disagree about the time; the database cannot. */
export function subtractFromNow(seconds: number): RawBuilder<string> {
  return sql`now() - make_interval(secs => ${seconds})`;
}

/** Builds a JSON object from a select list. It is faster than `json_build_object` and adds no spaces. */
export function buildJsonObject<Value>(selectList: RawBuilder<unknown>): RawBuilder<Value> {
  return sql`(select row_to_json(fields) from (select ${selectList}) as fields)`;
}
