import type { Address } from '@nahar/shared/accounts/types';
import { FormikProvider } from 'formik';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Banner, Screen } from '../../../components';
import { FormSubmitButton } from '../../../components/forms';
import { useCommonText } from '../../../i18n';
import { useCartText } from '../../../i18n/cart';
import { useCheckoutText } from '../../../i18n/checkout';
import { selectUnansweredKey, type CheckoutValues } from '../../../store/checkoutSlice';
import { useAppSelector } from '../../../store/hooks';
import { hasLineIssues, listDeliverableGroups } from '../../cart/cartGroups';
import { CartTotal } from '../../cart/components/CartTotal';
import { QuoteErrorBanner } from '../../cart/components/QuoteErrorBanner';
import { useCartSummary } from '../../cart/hooks/useCartSummary';
import { useCheckoutForm } from '../hooks/useCheckoutForm';
import { CheckoutGroupCard } from './CheckoutGroupCard';
import { DeliveryCard } from './DeliveryCard';
import { RejectionBanner } from './RejectionBanner';

interface CheckoutFormProps {
  initialValues: CheckoutValues;
  addresses: Address[];
}

export function CheckoutForm({ initialValues, addresses }: CheckoutFormProps) {
  const t = useCheckoutText();
  const cartText = useCartText();
  const common = useCommonText();
  const { form, groups, quoteQuery, failedAttempt } = useCheckoutForm(initialValues);
  const deliverableGroups = listDeliverableGroups(groups);
  const summary = useCartSummary(deliverableGroups);
  const orderCount = Math.max(deliverableGroups.length, 1);
  const isUnanswered = useAppSelector(selectUnansweredKey) !== null && !form.isSubmitting;
  const isQuoted = quoteQuery.currentData !== undefined;
  const outdatedQuote = failedAttempt?.error.code === 'price_changed' ? failedAttempt.quote : undefined;

  // Field errors and the banner of a failed attempt are at the top.
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (!form.isSubmitting) scrollRef.current?.scrollTo({ y: 0 });
  }, [form.isSubmitting, form.submitCount]);

  const footer = (
    <>
      <CartTotal deliverableGroups={deliverableGroups} />
      <FormSubmitButton
        label={isUnanswered ? common('retry') : t('placeOrders', { count: orderCount })}
        loading={!isQuoted && quoteQuery.isFetching}
        disabled={!isQuoted || deliverableGroups.length === 0 || hasLineIssues(deliverableGroups)}
      />
    </>
  );
  return (
    <FormikProvider value={form}>
      <Screen title={cartText('checkout')} subtitle={summary} footer={footer} scrollRef={scrollRef}>
        {isUnanswered && (
          <Banner tone="warning" title={t('unanswered.title')} message={t('unanswered.message')} />
        )}
        {!isUnanswered && failedAttempt && <RejectionBanner attempt={failedAttempt} />}
        <QuoteErrorBanner query={quoteQuery} />
        <DeliveryCard addresses={addresses} />
        {groups.map((group) => (
          <CheckoutGroupCard key={group.store.id} group={group} outdatedQuote={outdatedQuote} />
        ))}
        <Banner
          tone="success"
          icon="cash-multiple"
          title={t('cashOnDelivery')}
          message={t('payment', { count: orderCount })}
        />
      </Screen>
    </FormikProvider>
  );
}
