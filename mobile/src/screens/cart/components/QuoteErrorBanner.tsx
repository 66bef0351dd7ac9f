import { Banner, type AsyncQuery } from '../../../components';
import { useIsOnline } from '../../../hooks/useConnection';
import { useCommonText } from '../../../i18n';
import { useCartText } from '../../../i18n/cart';

export function QuoteErrorBanner({ query }: { query: AsyncQuery<unknown> }) {
  const t = useCartText();
  const common = useCommonText();
  const isOnline = useIsOnline();
  if (!query.error || query.isFetching || !isOnline) return null;
  return (
    <Banner
      tone="error"
      message={t('checkFailed')}
      action={{ label: common('retry'), onPress: query.refetch }}
    />
  );
}
