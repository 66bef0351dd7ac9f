import { setImmediate } from 'node:timers/promises';
import type { CreateProductInput, UpdateProductInput } from '@nahar/shared/catalogue/product-schemas';
import type { Product } from '@nahar/shared/catalogue/types';
import { sql } from 'kysely';
import { ApiError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { isUniqueViolation } from '../platform/database/errors';
import { changeStock, type StockChange } from './change-stock';
import { PRODUCT_ROW_COLUMNS, toProductRow } from './product-row';
import { applyProductChanges, createProductValues } from './product-values';
import { saveSearchWords } from './search/search-words';

/** Whose products are saved, by whom, and the cause that the stock ledger records. */
export interface SaveOptions {
  storeId: string;
  userId: string;
  cause: StockChange['cause'];
}

export interface ProductUpdate {
  current: Product;
  changes: UpdateProductInput;
}

/** Rows per statement. Deriving one batch's columns blocks the event loop for about 20 ms. */
const BATCH_SIZE = 250;

const COLUMNS = sql.raw(PRODUCT_ROW_COLUMNS.join(', '));
const INPUT_COLUMNS = sql.raw(PRODUCT_ROW_COLUMNS.map((column) => `input.${column}`).join(', '));

function rethrowSkuConflict(error: unknown): never {
  if (!isUniqueViolation(error, 'products_unique_sku')) throw error;
  throw new ApiError('sku_taken', 'Another product of this store has the same sku');
}

/** Passes `items` to `writeRows` as batches of JSON rows, deriving each batch while the previous one is written. */
async function writeInBatches<Item>(
  items: Item[],
  toRow: (item: Item) => Record<string, unknown>,
  writeRows: (rowsJson: string) => Promise<unknown>,
): Promise<void> {
  const serializeBatch = (start: number) => JSON.stringify(items.slice(start, start + BATCH_SIZE).map(toRow));
  let rowsJson = serializeBatch(0);
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    // setImmediate lets the statement reach the socket before the next batch blocks the event loop.
    const nextRowsJson = setImmediate().then(() => serializeBatch(start + BATCH_SIZE));
    [rowsJson] = await Promise.all([nextRowsJson, writeRows(rowsJson).catch(rethrowSkuConflict)]);
  }
}

function listSearchTexts(inputs: UpdateProductInput[]): string[] {
  return inputs.flatMap(({ title = '', brand = '', modelKey = '' }) => [title, brand, modelKey]);
}

/** Inserts products with their opening ledger rows. Returns the ids in the order of `inputs`. */
export async function insertProducts(
  context: ServerContext,
  { storeId, userId, cause }: SaveOptions,
  inputs: CreateProductInput[],
): Promise<string[]> {
  const productIds: string[] = [];
  const toRow = (input: CreateProductInput) => ({
    ...toProductRow(createProductValues(input)),
    stock: input.stock,
  });
  await writeInBatches(inputs, toRow, async (rowsJson) => {
    const { rows } = await sql<{ id: string }>`
      with inserted as (
        insert into products (store_id, stock, ${COLUMNS})
        select ${storeId}, stock, ${COLUMNS} from json_populate_recordset(null::products, ${rowsJson})
        returning id, stock
      ), entries as (
        insert into stock_ledger (product_id, delta, cause, user_id)
        select id, stock, ${cause}, ${userId} from inserted where stock > 0
      )
      select id from inserted
    `.execute(context.database);
    productIds.push(...rows.map(({ id }) => id));
  });
  await saveSearchWords(context, listSearchTexts(inputs));
  return productIds;
}

/** Applies changes to products whose rows the caller has locked. */
export async function updateProducts(
  context: ServerContext,
  { storeId, userId, cause }: SaveOptions,
  updates: ProductUpdate[],
): Promise<void> {
  const toRow = ({ current, changes }: ProductUpdate) => ({
    ...toProductRow(applyProductChanges(current, changes)),
    id: current.id,
  });
  await writeInBatches(updates, toRow, (rowsJson) =>
    sql`
      update products set (${COLUMNS}) = (${INPUT_COLUMNS})
      from json_populate_recordset(null::products, ${rowsJson}) as input
      where products.id = input.id and products.store_id = ${storeId}
    `.execute(context.database),
  );
  const stockChanges = updates.flatMap(({ current, changes }) =>
    changes.stockDelta ? [{ productId: current.id, delta: changes.stockDelta, cause }] : [],
  );
  if (stockChanges.length > 0) await changeStock(context, userId, stockChanges);
  await saveSearchWords(context, listSearchTexts(updates.map(({ changes }) => changes)));
}
