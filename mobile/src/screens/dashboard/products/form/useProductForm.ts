import type { StoreProduct } from '@nahar/shared/catalogue/types';
import { useFormik, type FormikHelpers } from 'formik';
import { useState } from 'react';
import { useDashboardStore } from '../../useDashboardStore';
import { usePriceConfirmation } from '../hooks/usePriceConfirmation';
import { useSaveProduct } from '../hooks/useSaveProduct';
import {
  toFormValues,
  toProductInput,
  validateProductForm,
  type ProductFormValues,
} from './productFormValues';

/** Creates a product, or edits `product` as it was when the form opened. */
export function useProductForm(product: StoreProduct | undefined, onSaved: (product: StoreProduct) => void) {
  const { storeId } = useDashboardStore();
  const { confirmPrice, priceDialog } = usePriceConfirmation();
  const [initialProduct] = useState(product);
  const saveProduct = useSaveProduct(storeId, initialProduct);

  async function submitProduct(values: ProductFormValues, form: FormikHelpers<ProductFormValues>) {
    const input = toProductInput(values);
    const isPriceNew =
      input.priceIqd !== initialProduct?.priceIqd || input.offerPriceIqd !== initialProduct.offerPriceIqd;
    if (isPriceNew && !(await confirmPrice(input))) return;
    const savedProduct = await saveProduct(input, form);
    if (savedProduct) onSaved(savedProduct);
  }

  const formik = useFormik({
    initialValues: toFormValues(initialProduct ?? {}),
    validate: validateProductForm,
    onSubmit: submitProduct,
  });
  return { formik, priceDialog };
}
