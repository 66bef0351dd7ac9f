/**
 * A validation message is a language-neutral code with an optional limit, such as `max_length:200`.
 * Forms and `invalid_input` responses carry the same strings, and the app translates them.
 */
export const ISSUE_CODES = [
  'required',
  'invalid',
  'not_number',
  'not_integer',
  'fractional_dinars',
  'min',
  'max',
  'positive',
  'min_length',
  'max_length',
  'min_items',
  'max_items',
  'duplicate',
  'phone_invalid',
  'phone_not_iraq',
  'phone_not_mobile',
  'code_length',
  'not_date',
  'date_in_past',
  'date_order',
  'max_years',
] as const;

export type IssueCode = (typeof ISSUE_CODES)[number];

export interface Issue {
  code: IssueCode;
  limit?: number;
}

export function encodeIssue(code: IssueCode, limit?: number): string {
  return limit === undefined ? code : `${code}:${limit}`;
}

export function decodeIssue(message: string): Issue {
  const [name, limit] = message.split(':');
  const code = ISSUE_CODES.find((candidate) => candidate === name) ?? 'invalid';
  return limit === undefined ? { code } : { code, limit: Number(limit) };
}
