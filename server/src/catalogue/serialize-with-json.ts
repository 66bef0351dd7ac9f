/**
 * Serializes `fields` together with one more field, whose value PostgreSQL has already serialized.
 * Parsing a page of cards only to serialize it again would take a quarter of the request's CPU time.
 */
export function serializeWithJson<Body, Key extends keyof Body & string>(
  fields: Omit<Body, Key>,
  key: Key,
  valueJson: string,
): string {
  return `{"${key}":${valueJson},${JSON.stringify(fields).slice(1)}`;
}
