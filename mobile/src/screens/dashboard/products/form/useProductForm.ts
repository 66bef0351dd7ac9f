import type { CreateProductInput } from '@nahar/shared/catalogue/product-schemas';
import type { StoreProduct } from '@nahar/shared/catalogue/types';
import { useFormik, type FormikHelpers } from 'formik';
import { useState } from 'react';
import { useCreateProductMutation, useUpdateProductMutation } from '../../../../api/storeProductsApi';
import { useDashboardStore } from '../../useDashboardStore';
import { usePriceConfirmation } from '../hooks/usePriceConfirmation';
import { useSaveErrorHandler } from '../hooks/useSaveErrorHandler';
import {
  getProductChanges,
  toFormValues,
  toProductInput,
  validateProductForm,
  type ProductFormValues,
} from './productFormValues';

/** Creates a product, or edits `product` as it was when the form opened. */
export function useProductForm(product: StoreProduct | undefined, onSaved: (product: StoreProduct) => void) {
  const { storeId } = useDashboardStore();
  const handleSaveError = useSaveErrorHandler();
  const { confirmPrice, priceDialog } = usePriceConfirmation();
  const [createProduct] = useCreateProductMutation();
  const [updateProduct] = useUpdateProductMutation();
  const [initialProduct] = useState(product);

  function sendProduct(input: CreateProductInput) {
    if (!initialProduct) return createProduct({ storeId, input });
    return updateProduct({
      storeId,
      productId: initialProduct.id,
      changes: getProductChanges(initialProduct, input),
    });
  }

  async function saveProduct(values: ProductFormValues, form: FormikHelpers<ProductFormValues>) {
    const input = toProductInput(values);
    const isPriceNew =
      input.priceIqd !== initialProduct?.priceIqd || input.offerPriceIqd !== initialProduct.offerPriceIqd;
    if (isPriceNew && !(await confirmPrice(input))) return;
    const { data, error } = await sendProduct(input);
    if (data) onSaved(data);
    else handleSaveError(error, form, initialProduct?.stock ?? 0);
  }

  const formik = useFormik({
    initialValues: toFormValues(initialProduct ?? {}),
    validate: validateProductForm,
    onSubmit: saveProduct,
  });
  return { formik, priceDialog };
}
