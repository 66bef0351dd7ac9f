import type { CreateProductInput } from '@nahar/shared/catalogue/product-schemas';
import type { StoreProduct } from '@nahar/shared/catalogue/types';
import { useRef } from 'react';
import { toApiError, type ApiError } from '../../../../api/apiError';
import { useCreateProductMutation, useUpdateProductMutation } from '../../../../api/storeProductsApi';
import { createUuid } from '../../../../utils/createUuid';
import { getProductChanges } from '../form/productFormValues';
import { useSaveErrorHandler, type SaveErrorForm } from './useSaveErrorHandler';

/** After any other error, the server may have applied the request. */
const REJECTION_CODES: ApiError['code'][] = ['invalid_input', 'sku_taken'];

interface SaveRequest {
  idempotencyKey: string;
  input: CreateProductInput;
}

/**
 * Creates a product, or edits `product` by the difference from its values at mount. A request without a
 * response is repeated under its idempotency key before any later change is sent, so none is applied twice.
 */
export function useSaveProduct(storeId: string, product: StoreProduct | undefined) {
  const handleSaveError = useSaveErrorHandler();
  const [createProduct] = useCreateProductMutation();
  const [updateProduct] = useUpdateProductMutation();
  const baseline = useRef(product);
  const pendingRequest = useRef<SaveRequest>(null);

  function startMutation({ idempotencyKey, input }: SaveRequest) {
    if (!baseline.current) return createProduct({ storeId, idempotencyKey, input });
    const changes = getProductChanges(baseline.current, input);
    return updateProduct({ storeId, productId: baseline.current.id, idempotencyKey, changes });
  }

  async function sendRequest(request: SaveRequest) {
    pendingRequest.current = request;
    const { data, error } = await startMutation(request);
    if (data || REJECTION_CODES.includes(toApiError(error).code)) pendingRequest.current = null;
    // The response can include sales and colleagues' edits, which the user's values do not.
    if (data) baseline.current = { ...data, ...request.input };
    return { data, error };
  }

  /** Resolves to the saved product, or shows the error in `form` and resolves to undefined. */
  return async function saveProduct(input: CreateProductInput, form: SaveErrorForm) {
    let result = pendingRequest.current && (await sendRequest(pendingRequest.current));
    if (!result || !pendingRequest.current)
      result = await sendRequest({ idempotencyKey: createUuid(), input });
    // A form that stays open after adding a product goes on to add another.
    if (result.data && !product) baseline.current = undefined;
    if (!result.data) handleSaveError(result.error, form, baseline.current?.stock ?? 0);
    return result.data;
  };
}
