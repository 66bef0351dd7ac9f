import { FILE_ERROR_REASONS } from '@nahar/shared/price-lists/types';
import type { ApiError } from '../../../../api/apiError';
import { Banner, ErrorState } from '../../../../components';
import { useErrorMessage } from '../../../../i18n';
import { usePriceListsText } from '../../../../i18n/priceLists';
import { ImportSteps } from './ImportSteps';

/** A refused file is explained above the instructions. Any other failure can be retried. */
export function ImportError({ error, onRetry }: { error: ApiError; onRetry: () => unknown }) {
  const t = usePriceListsText();
  const getErrorMessage = useErrorMessage();
  if (error.code !== 'invalid_input' && error.code !== 'too_large')
    return <ErrorState error={error} onRetry={onRetry} />;

  const reason = FILE_ERROR_REASONS.find((candidate) => candidate === error.details?.reason);
  const message = reason
    ? t(`fileErrors.${reason}`, { row: Number(error.details?.row) })
    : getErrorMessage(error);
  return (
    <>
      <Banner tone="error" message={message} />
      <ImportSteps />
    </>
  );
}
