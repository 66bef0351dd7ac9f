import { decodeIssue, encodeIssue } from '@nahar/shared/validation/issues';
import { toApiError } from '../../../../api/apiError';
import { useSubmitErrorHandler } from '../../../../components/forms';

export type SaveErrorForm = Parameters<ReturnType<typeof useSubmitErrorHandler>>[1];

/** Shows a failed save. The server limits `stockDelta`, but the form's field holds the resulting stock. */
export function useSaveErrorHandler() {
  const handleSubmitError = useSubmitErrorHandler();
  return (error: unknown, form: SaveErrorForm, initialStock: number) => {
    handleSubmitError(error, form);
    const { code, details } = toApiError(error);
    if (code === 'sku_taken') form.setFieldError('sku', encodeIssue('duplicate'));
    if (!details?.fields?.stockDelta) return;
    const issue = decodeIssue(details.fields.stockDelta);
    form.setFieldError('stock', encodeIssue(issue.code, initialStock + (issue.limit ?? 0)));
  };
}
