import { useCallback } from 'react';
import { isRequestError } from '../../i18n/errors';
import { useErrorToast } from '../feedback/toasts';

interface FieldErrorSetter {
  setFieldError: (name: string, issue: string) => void;
}

/** Returns a handler that shows a failed submit in a toast and puts the server's issues on their fields. */
export function useSubmitErrorHandler(): (error: unknown, form: FieldErrorSetter) => void {
  const showErrorToast = useErrorToast();
  return useCallback(
    (error, form) => {
      const fieldIssues = isRequestError(error) ? error.details?.fields : undefined;
      for (const [name, issue] of Object.entries(fieldIssues ?? {})) form.setFieldError(name, issue);
      showErrorToast(error);
    },
    [showErrorToast],
  );
}
