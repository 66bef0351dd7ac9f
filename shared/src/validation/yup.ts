// Schemas import yup through this module, because yup reads its locale when a schema is constructed.
import { setLocale } from 'yup';
import { encodeIssue } from './issues';

setLocale({
  mixed: {
    default: encodeIssue('invalid'),
    required: encodeIssue('required'),
    defined: encodeIssue('required'),
    notNull: encodeIssue('required'),
    oneOf: encodeIssue('invalid'),
    notOneOf: encodeIssue('invalid'),
    notType: ({ type }) => encodeIssue(type === 'number' ? 'not_number' : 'invalid'),
  },
  string: {
    min: ({ min }) => encodeIssue('min_length', min),
    max: ({ max }) => encodeIssue('max_length', max),
    matches: encodeIssue('invalid'),
  },
  number: {
    min: ({ min }) => encodeIssue('min', min),
    max: ({ max }) => encodeIssue('max', max),
    positive: encodeIssue('positive'),
    integer: encodeIssue('not_integer'),
  },
  array: {
    min: ({ min }) => encodeIssue('min_items', min),
    max: ({ max }) => encodeIssue('max_items', max),
  },
});

export * from 'yup';
