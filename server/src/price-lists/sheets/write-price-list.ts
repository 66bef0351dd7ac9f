import type { Product } from '@nahar/shared/catalogue/types';
import type { Language } from '@nahar/shared/language';
import { getColumnOptions, getColumnValue } from '@nahar/shared/price-lists/column-values';
import { COLUMN_KEYS, getColumnHeader, type ColumnKey } from '@nahar/shared/price-lists/columns';
import type { Cell } from 'write-excel-file/node';
import { toNumberCell, toUserTextCell, writeWorkbook, type SheetContent } from '../../platform/workbook';
import { CURRENT_STOCK_HEADER } from './aliases';
import { createGuideSheet } from './create-guide-sheet';

const SHEET_NAME = { ar: 'المنتجات', en: 'Products' };
const MIN_COLUMN_WIDTH = 16;
const TEXT_COLUMN_WIDTHS: Partial<Record<ColumnKey, number>> = { title: 48, modelKey: 24, description: 48 };

interface ExportColumn {
  header: string;
  width?: number;
  createCell: (product: Product) => Cell;
}

function createColumns(key: ColumnKey, language: Language): ExportColumn[] {
  const header = getColumnHeader(key, language);
  if (key === 'stock') {
    return [
      { header: CURRENT_STOCK_HEADER[language], createCell: ({ stock }) => toNumberCell(stock) },
      { header, createCell: () => null },
    ];
  }

  const options = getColumnOptions(key);
  function createCell(product: Product): Cell {
    const value = getColumnValue(product, key);
    if (value === null) return null;
    if (typeof value === 'number')
      return key === 'priceIqd' || key === 'offerPriceIqd' ? toNumberCell(value) : value;
    return toUserTextCell(options?.[String(value)]?.[language] ?? String(value));
  }
  return [{ header, width: TEXT_COLUMN_WIDTHS[key], createCell }];
}

/** Writes a workbook that `readPriceList` reads back unchanged. Without products it is the template. */
export function writePriceList(products: Product[], language: Language): Promise<Buffer> {
  const columns = COLUMN_KEYS.flatMap((key) => createColumns(key, language)).filter(
    ({ header }) => products.length > 0 || header !== CURRENT_STOCK_HEADER[language],
  );
  const productsSheet: SheetContent = {
    name: SHEET_NAME[language],
    columns: columns.map(({ header, width }) => [header, width ?? Math.max(MIN_COLUMN_WIDTH, header.length)]),
    rows: products.map((product) => columns.map(({ createCell }) => createCell(product))),
  };
  return writeWorkbook([productsSheet, createGuideSheet(language)], language);
}
