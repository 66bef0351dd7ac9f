import {
  buyerOrdersQuerySchema,
  moveOrderSchema,
  placeOrdersSchema,
  quoteSchema,
  storeOrdersQuerySchema,
} from '@nahar/shared/orders/schemas';
import { object } from '@nahar/shared/validation/yup';
import { requireUser } from '../accounts/access';
import { createFieldError } from '../platform/api-error';
import { idempotencyKeyField, readIdempotencyKey } from '../platform/http/idempotency-key';
import { allowAnyone, defineRoute } from '../platform/http/route';
import { requireStore } from '../stores/access';
import { listCheckoutOrders } from './checkouts';
import { getOrder } from './get-order';
import { listBuyerOrders, listStoreOrders } from './list-orders';
import { moveOrder } from './move-order';
import { placeOrders } from './place-orders';
import { quoteItems } from './quote-items';

export const orderRoutes = [
  defineRoute({
    method: 'POST',
    path: '/orders/quote',
    summary: 'Price a cart with the calculation that places it',
    access: allowAnyone,
    body: quoteSchema,
    handle: (context, { body }) => quoteItems(context, body),
  }),
  defineRoute({
    method: 'POST',
    path: '/orders',
    summary: 'Place one order per store; requires an Idempotency-Key header',
    access: requireUser,
    body: placeOrdersSchema,
    async handle(context, { actor, body, request }) {
      const idempotencyKey = readIdempotencyKey(request);
      if (!idempotencyKey) throw createFieldError('idempotencyKey', 'required');
      return { orders: await placeOrders(context, actor, idempotencyKey, body) };
    },
  }),
  defineRoute({
    method: 'GET',
    path: '/orders',
    summary: "List the buyer's orders",
    access: requireUser,
    query: buyerOrdersQuerySchema,
    handle: (context, { actor, query }) => listBuyerOrders(context, actor.id, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/orders/checkout',
    summary: 'List the orders placed under an idempotency key, without placing any',
    access: requireUser,
    query: object({ key: idempotencyKeyField.required() }),
    handle: async (context, { actor, query }) => ({
      orders: await listCheckoutOrders(context, actor.id, query.key),
    }),
  }),
  defineRoute({
    method: 'GET',
    path: '/orders/:id',
    summary: 'Read an order as its buyer, its store or an admin',
    access: requireUser,
    handle: (context, { actor, params }) => getOrder(context, actor, params.id),
  }),
  defineRoute({
    method: 'POST',
    path: '/orders/:id/status',
    summary: "Change an order's status",
    access: requireUser,
    body: moveOrderSchema,
    handle: (context, { actor, params, body }) => moveOrder(context, actor, params.id, body),
  }),
  defineRoute({
    method: 'GET',
    path: '/stores/:storeId/orders',
    summary: "List the store's orders",
    access: requireStore('orders'),
    query: storeOrdersQuerySchema,
    handle: (context, { params, query }) => listStoreOrders(context, params.storeId, query),
  }),
];
