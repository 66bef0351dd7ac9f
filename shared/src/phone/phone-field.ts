import { encodeIssue } from '../validation/issues';
import { string } from '../validation/yup';
import { parsePhone } from './parse-phone';

/** An Iraqi mobile number in any spelling, cast to E.164. Blank text is absent. */
export const phoneField = string()
  .transform((value: unknown) => {
    if (typeof value !== 'string') return value;
    return value.trim() === '' ? undefined : (parsePhone(value).phone ?? value);
  })
  .test('phone', (value, context) => {
    const error = value ? parsePhone(value).error : null;
    return error === null || context.createError({ message: encodeIssue(`phone_${error}`) });
  });
