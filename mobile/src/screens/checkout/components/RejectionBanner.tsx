import type { Quote } from '@nahar/shared/orders/types';
import type { ApiError } from '../../../api/apiError';
import { Banner, type Action } from '../../../components';
import { useErrorMessage, useFormat } from '../../../i18n';
import { useCheckoutText } from '../../../i18n/checkout';
import { useOrdersText } from '../../../i18n/orders';
import { openTab } from '../../../navigation/navigationRef';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

export interface FailedAttempt {
  error: ApiError;
  /** The quote that was on screen when the attempt was sent. */
  quote: Quote;
}

export function RejectionBanner({ attempt: { error, quote } }: { attempt: FailedAttempt }) {
  const t = useCheckoutText();
  const ordersText = useOrdersText();
  const format = useFormat();
  const getErrorMessage = useErrorMessage();
  const navigation = useAppNavigation();

  function getMessage(): string {
    switch (error.code) {
      case 'price_changed':
        return t('rejection.price_changed', { previous: format.iqd(quote.totalIqd) });
      case 'out_of_stock':
      case 'product_unavailable':
      case 'area_not_served':
        return t(`rejection.${error.code}`);
      default:
        return getErrorMessage(error);
    }
  }

  const actionsByCode: Partial<Record<ApiError['code'], Action>> = {
    ordering_blocked: {
      label: t('contactSupport'),
      onPress: () => navigation.navigate('NewConversation', {}),
    },
    rate_limited: { label: ordersText('myOrders'), onPress: () => openTab('Orders') },
  };
  return (
    <Banner tone="error" title={t('notPlaced')} message={getMessage()} action={actionsByCode[error.code]} />
  );
}
