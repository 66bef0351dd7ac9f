import { useCommonText, useErrorMessage } from '../../i18n';
import { Banner } from './Banner';

/** A failed request on a screen whose other content still shows. */
export function RetryBanner({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const t = useCommonText();
  const getErrorMessage = useErrorMessage();
  return (
    <Banner tone="error" message={getErrorMessage(error)} action={{ label: t('retry'), onPress: onRetry }} />
  );
}
