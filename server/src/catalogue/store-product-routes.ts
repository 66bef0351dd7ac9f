import { storeProductsQuerySchema, suggestionsQuerySchema } from '@nahar/shared/catalogue/listing-schemas';
import { createProductSchema, updateProductSchema } from '@nahar/shared/catalogue/product-schemas';
import { readIdempotencyKey } from '../platform/http/idempotency-key';
import { defineRoute } from '../platform/http/route';
import { requireStore } from '../stores/access';
import { createProduct } from './create-product';
import { editProduct } from './edit-product';
import { saveProductOnce } from './save-product-once';
import { getStoreProduct, listStoreProducts } from './store-products';
import { suggestModels } from './suggest-models';

const requireProductsPermission = requireStore('products');

export const storeProductRoutes = [
  defineRoute({
    method: 'GET',
    path: '/stores/:storeId/products',
    summary: "List the store's products, archived ones included",
    access: requireProductsPermission,
    query: storeProductsQuerySchema,
    handle: (context, { params, query }) => listStoreProducts(context, params.storeId, query),
  }),
  defineRoute({
    method: 'POST',
    path: '/stores/:storeId/products',
    summary: 'Add a product; takes an optional Idempotency-Key header',
    access: requireProductsPermission,
    body: createProductSchema,
    handle: (context, { actor, params, body, request }) =>
      saveProductOnce(context, readIdempotencyKey(request), { ...params, body }, (transaction) =>
        createProduct(transaction, actor.id, params.storeId, body),
      ),
  }),
  defineRoute({
    method: 'GET',
    path: '/stores/:storeId/products/model-suggestions',
    summary: 'Suggest models that other stores list',
    access: requireProductsPermission,
    query: suggestionsQuerySchema,
    handle: async (context, { params, query }) => ({
      items: await suggestModels(context, params.storeId, query),
    }),
  }),
  defineRoute({
    method: 'GET',
    path: '/stores/:storeId/products/:productId',
    summary: 'Read a product for editing',
    access: requireProductsPermission,
    handle: (context, { params }) => getStoreProduct(context, params.storeId, params.productId),
  }),
  defineRoute({
    method: 'PATCH',
    path: '/stores/:storeId/products/:productId',
    summary: 'Edit, archive or restock a product; takes an optional Idempotency-Key header',
    access: requireProductsPermission,
    body: updateProductSchema,
    handle: (context, { actor, params, body, request }) =>
      saveProductOnce(context, readIdempotencyKey(request), { ...params, body }, (transaction) =>
        editProduct(transaction, actor.id, params, body),
      ),
  }),
];
