import { isDay } from '../dates/baghdad-time';
import { dayField } from '../dates/day-field';
import { LANGUAGES } from '../language';
import { LIMITS } from '../limits';
import { createChoiceField } from '../validation/fields';
import { encodeIssue } from '../validation/issues';
import { object, type InferType } from '../validation/yup';
import { getMaxRangeEnd } from './ranges';
import { REPORT_FORMATS } from './types';

export const dayRangeSchema = object({
  from: dayField.required(),
  to: dayField.required().test('range', (to, { parent, createError }) => {
    const { from }: { from: unknown } = parent;
    // Each field reports its own malformed value.
    if (typeof from !== 'string' || !isDay(from) || !isDay(to)) return true;
    if (to < from) return createError({ message: encodeIssue('date_order') });
    return (
      to <= getMaxRangeEnd(from) ||
      createError({ message: encodeIssue('max_years', LIMITS.reportRangeYears) })
    );
  }),
});

export const reportRequestSchema = dayRangeSchema.shape({
  format: createChoiceField(REPORT_FORMATS).required(),
  /** Defaults to the requesting user's language. */
  language: createChoiceField(LANGUAGES),
});
export type ReportRequestInput = InferType<typeof reportRequestSchema>;
