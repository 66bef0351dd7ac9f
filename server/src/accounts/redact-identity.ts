import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { UserIdentity } from '../platform/server-module';

const REDACTION_MARK = '…';
const DIGIT_SETS = ['0123456789', '٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'];
/** Explicit ranges, because PostgreSQL's word boundaries ignore Arabic under the C locale. */
const LETTER_CLASS = '[A-Za-z\u0621-\u064a\u0671-\u06d5]';

function buildDigitsPattern(digits: string): string {
  return [...digits]
    .map((digit) => `[${DIGIT_SETS.map((set) => set[Number(digit)]).join('')}]`)
    .join('[ -]?');
}

/** Matches an E.164 number in national or international form, in any digits and any grouping. */
export function buildPhonePattern(phone: string): string {
  const zero = buildDigitsPattern('0');
  const countryCode = `(?:\\+|${zero}{2})?${buildDigitsPattern('964')}[ -]?`;
  return `(?:${countryCode})?${zero}?${buildDigitsPattern(phone.replace('+964', ''))}`;
}

/** Matches the user's phone number, or their full name as whole words. */
export function buildIdentityPattern({ name, phone }: UserIdentity): string {
  if (!name) return buildPhonePattern(phone);
  const escapedName = name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return `${buildPhonePattern(phone)}|(?<!${LETTER_CLASS})${escapedName}(?!${LETTER_CLASS})`;
}

export function matchesPattern(columns: readonly string[], pattern: string): RawBuilder<SqlBool> {
  return sql`concat_ws(' ', ${sql.join(columns.map((column) => sql.ref(column)))}) ~* ${pattern}`;
}

/** Returns the assignments of an `update` that replace each match in the free-text `columns`. */
export function redactColumns<Column extends string>(columns: readonly Column[], pattern: string) {
  const entries = columns.map((column) => [
    column,
    sql`regexp_replace(${sql.ref(column)}, ${pattern}, ${REDACTION_MARK}, 'gi')`,
  ]);
  return Object.fromEntries(entries) as Record<Column, RawBuilder<string>>;
}
