import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { checkoutDraftChanged, type CheckoutValues } from '../../../store/checkoutSlice';
import { submitCheckout } from '../../../store/checkoutThunks';
import { useAppDispatch } from '../../../store/hooks';
import { governorateChosen } from '../../../store/preferencesSlice';
import { useQuotedCart } from '../../cart/hooks/useQuotedCart';
import { buildCheckoutBody, checkoutFormSchema } from '../checkoutForm';
import type { FailedAttempt } from '../components/RejectionBanner';

/** The form, the quote for its governorate, and the last failed attempt. Edits are stored as a draft. */
export function useCheckoutForm(initialValues: CheckoutValues) {
  const dispatch = useAppDispatch();
  const [failedAttempt, setFailedAttempt] = useState<FailedAttempt | null>(null);
  // A copy of the form's value, because the quote is needed before the form that submits it is created.
  const [governorate, setGovernorate] = useState(initialValues.governorate);
  const { groups, quoteQuery } = useQuotedCart(governorate);

  async function placeOrders(values: CheckoutValues) {
    const quote = quoteQuery.currentData;
    if (!quote) return;
    setFailedAttempt(null);
    const error = await dispatch(submitCheckout(buildCheckoutBody(values, quote)));
    if (error) setFailedAttempt({ error, quote });
  }

  const form = useFormik({ initialValues, validationSchema: checkoutFormSchema, onSubmit: placeOrders });
  const { values } = form;
  if (values.governorate !== governorate) {
    setGovernorate(values.governorate);
    setFailedAttempt(null);
  }

  const [uneditedValues] = useState(values);
  useEffect(() => {
    if (values === uneditedValues) return;
    dispatch(checkoutDraftChanged(values));
    // The cart and the catalogue then quote the same governorate as the form.
    dispatch(governorateChosen(values.governorate));
  }, [dispatch, uneditedValues, values]);

  return { form, groups, quoteQuery, failedAttempt };
}
