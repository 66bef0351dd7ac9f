import { normalizeDigits } from '../text/digits';
import { encodeIssue } from '../validation/issues';
import { string } from '../validation/yup';
import { isDay } from './baghdad-time';

/** A calendar day as `YYYY-MM-DD`. Blank text is absent. */
export const dayField = string()
  .transform((value: unknown) =>
    typeof value === 'string' ? normalizeDigits(value).trim() || undefined : value,
  )
  .test('day', encodeIssue('not_date'), (value) => value == null || isDay(value));
