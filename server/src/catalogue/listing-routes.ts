import {
  deliveryQuerySchema,
  productsByIdsQuerySchema,
  productsQuerySchema,
  suggestionsQuerySchema,
} from '@nahar/shared/catalogue/listing-schemas';
import { allowAnyone, defineRoute } from '../platform/http/route';
import { getProductDetailJson, listProductsByIds } from './get-products';
import { listOffers } from './list-offers';
import { getProductPageJson } from './list-products';
import { getCachedListing } from './listing-cache';
import { suggestSearches } from './search/suggest-searches';

const JSON_CONTENT_TYPE = 'application/json; charset=utf-8';

export const listingRoutes = [
  defineRoute({
    method: 'GET',
    path: '/products',
    summary: 'List, filter and search products; the first page adds the total and facets',
    access: allowAnyone,
    query: productsQuerySchema,
    handle(context, { query, reply }) {
      reply.type(JSON_CONTENT_TYPE);
      return getCachedListing(context, JSON.stringify(query), () => getProductPageJson(context, query));
    },
  }),
  defineRoute({
    method: 'GET',
    path: '/products/offers',
    summary: 'List the offers shown on Home',
    access: allowAnyone,
    query: deliveryQuerySchema,
    handle: async (context, { query }) => ({ items: await listOffers(context, query.governorate) }),
  }),
  defineRoute({
    method: 'GET',
    path: '/products/by-ids',
    summary: 'Read several products by their comma-separated ids',
    access: allowAnyone,
    query: productsByIdsQuerySchema,
    handle: async (context, { query }) => ({
      items: await listProductsByIds(context, query.ids, query.governorate),
    }),
  }),
  defineRoute({
    method: 'GET',
    path: '/products/suggestions',
    summary: 'Suggest searches while the buyer types',
    access: allowAnyone,
    query: suggestionsQuerySchema,
    handle: async (context, { query }) => ({ items: await suggestSearches(context, query) }),
  }),
  defineRoute({
    method: 'GET',
    path: '/products/:id',
    summary: 'Read a product with its store and the same item in other stores',
    access: allowAnyone,
    query: deliveryQuerySchema,
    handle(context, { params, query, reply }) {
      reply.type(JSON_CONTENT_TYPE);
      return getProductDetailJson(context, params.id, query.governorate);
    },
  }),
];
