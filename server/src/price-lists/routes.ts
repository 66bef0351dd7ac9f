import { LANGUAGES } from '@nahar/shared/language';
import { createChoiceField } from '@nahar/shared/validation/fields';
import { boolean, object } from '@nahar/shared/validation/yup';
import { selectStoreProducts } from '../catalogue/store-products';
import { setDownloadHeaders } from '../platform/http/download';
import { readUpload } from '../platform/http/read-upload';
import { defineRoute } from '../platform/http/route';
import { requireStore } from '../stores/access';
import { applyPriceList, previewPriceList } from './import-price-list';
import { readPriceListInWorker, writePriceListInWorker } from './sheets/sheet-worker';

const importQuerySchema = object({
  apply: boolean().transform((value: unknown) => (value === '' ? false : value)),
});
const exportQuerySchema = object({ language: createChoiceField(LANGUAGES).default('ar') });

export const priceListRoutes = [
  defineRoute({
    method: 'POST',
    path: '/stores/:storeId/products/import',
    summary: 'Preview an .xlsx or UTF-8 .csv price list; with apply=true, apply all of it or nothing',
    access: requireStore('products'),
    query: importQuerySchema,
    multipart: true,
    async handle(context, { actor, params, query, request }) {
      const { content } = await readUpload(request, 'importBytes');
      const priceList = await readPriceListInWorker(content);
      return query.apply
        ? applyPriceList(context, params.storeId, actor.id, priceList)
        : previewPriceList(context, params.storeId, priceList);
    },
  }),
  defineRoute({
    method: 'GET',
    path: '/stores/:storeId/products/export',
    summary: "Download the store's catalogue as an Excel price list",
    access: requireStore('products'),
    query: exportQuerySchema,
    async handle(context, { params, query, reply }) {
      const products = await selectStoreProducts(context, params.storeId).orderBy('id').execute();
      setDownloadHeaders(reply, 'nahar-products', 'xlsx');
      return writePriceListInWorker(products, query.language);
    },
  }),
  defineRoute({
    method: 'GET',
    path: '/stores/:storeId/products/template',
    summary: 'Download an empty Excel price list with a guide to its columns',
    access: requireStore('products'),
    query: exportQuerySchema,
    handle(_context, { query, reply }) {
      setDownloadHeaders(reply, 'nahar-template', 'xlsx');
      return writePriceListInWorker([], query.language);
    },
  }),
];
