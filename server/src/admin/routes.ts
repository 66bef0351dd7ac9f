import {
  adminSearchQuerySchema,
  adminStoresQuerySchema,
  auditLogQuerySchema,
  buyerBlockSchema,
  productVisibilitySchema,
  storeDecisionSchema,
} from '@nahar/shared/admin/schemas';
import { pageQuerySchema } from '@nahar/shared/api/pagination';
import { requireAdmin } from '../accounts/access';
import { defineRoute } from '../platform/http/route';
import { decideOnStore } from './decide-on-store';
import { listAdminOrders } from './find-orders';
import { getAdminStore, listAdminStores } from './find-stores';
import { getOverview } from './get-overview';
import { listAuditEntries } from './list-audit-entries';
import { getBuyer, listBuyers, setOrderingBlocked } from './moderate-buyers';
import { listHiddenProducts, setProductVisibility } from './moderate-products';

export const adminRoutes = [
  defineRoute({
    method: 'GET',
    path: '/admin/overview',
    summary: 'Count what is waiting for an admin',
    access: requireAdmin,
    handle: getOverview,
  }),
  defineRoute({
    method: 'GET',
    path: '/admin/stores',
    summary: 'List stores and applications in any status',
    access: requireAdmin,
    query: adminStoresQuerySchema,
    handle: (context, { query }) => listAdminStores(context, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/admin/stores/:storeId',
    summary: 'Read a store with its owner and licence',
    access: requireAdmin,
    handle: (context, { params }) => getAdminStore(context, params.storeId),
  }),
  defineRoute({
    method: 'PATCH',
    path: '/admin/stores/:storeId',
    summary: 'Approve, reject, suspend, reinstate, verify or unverify a store',
    access: requireAdmin,
    body: storeDecisionSchema,
    handle: (context, { actor, params, body }) => decideOnStore(context, actor.id, params.storeId, body),
  }),
  defineRoute({
    method: 'GET',
    path: '/admin/hidden-products',
    summary: 'List the products that admins have hidden',
    access: requireAdmin,
    query: pageQuerySchema,
    handle: (context, { query }) => listHiddenProducts(context, query),
  }),
  defineRoute({
    method: 'PATCH',
    path: '/admin/products/:productId',
    summary: 'Hide a product from buyers, or restore it',
    access: requireAdmin,
    body: productVisibilitySchema,
    handle: (context, { actor, params, body }) =>
      setProductVisibility(context, actor.id, params.productId, body),
  }),
  defineRoute({
    method: 'GET',
    path: '/admin/orders',
    summary: "Find orders by number or by the buyer's phone, or list the overdue ones",
    access: requireAdmin,
    query: adminSearchQuerySchema,
    handle: (context, { query }) => listAdminOrders(context, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/admin/buyers',
    summary: 'Find a buyer by phone, or list the blocked ones',
    access: requireAdmin,
    query: adminSearchQuerySchema,
    handle: (context, { query }) => listBuyers(context, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/admin/buyers/:buyerId',
    summary: 'Read a buyer with their order counts',
    access: requireAdmin,
    handle: (context, { params }) => getBuyer(context, params.buyerId),
  }),
  defineRoute({
    method: 'PATCH',
    path: '/admin/buyers/:buyerId',
    summary: 'Block a buyer from ordering, or unblock them',
    access: requireAdmin,
    body: buyerBlockSchema,
    handle: (context, { actor, params, body }) => setOrderingBlocked(context, actor.id, params.buyerId, body),
  }),
  defineRoute({
    method: 'GET',
    path: '/admin/log',
    summary: 'List admin decisions and staff changes',
    access: requireAdmin,
    query: auditLogQuerySchema,
    handle: (context, { query }) => listAuditEntries(context, query),
  }),
];
