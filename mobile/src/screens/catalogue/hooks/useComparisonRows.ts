import { formatUnitPrice, getUnitPrice } from '@nahar/shared/catalogue/capacity';
import { getEffectivePrice, getSaving } from '@nahar/shared/catalogue/price';
import { isSpecKey, SPECS } from '@nahar/shared/catalogue/specs';
import type { ListedProduct } from '@nahar/shared/catalogue/types';
import { useCommonText, useFormat, useLanguage } from '../../../i18n';
import { useCatalogueText } from '../../../i18n/catalogue';
import { useAppSelector } from '../../../store/hooks';
import { selectGovernorate } from '../../../store/preferencesSlice';
import { findBestIndexes } from '../components/compare/findBestIndexes';
import { getDeliveredPrice, isOrderable } from '../deliveredPrice';
import { useDeliveryText } from './useDeliveryText';
import { useProductSpecRows, WARRANTY_ROW_KEY } from './useProductSpecRows';

interface RowDefinition {
  label: string;
  /** Absent where no value is better than another. */
  better?: 'higher' | 'lower';
  getText: (product: ListedProduct) => string | null | undefined;
  getScore: (product: ListedProduct) => unknown;
}

export interface ComparisonRow {
  label: string;
  cells: { text: string | null; isBest: boolean }[];
}

function getBetterDirection(specKey: string): RowDefinition['better'] {
  if (specKey === WARRANTY_ROW_KEY) return 'higher';
  const spec = isSpecKey(specKey) ? SPECS[specKey] : undefined;
  return spec?.type === 'number' ? spec.better : undefined;
}

function buildRow(
  { label, better, getText, getScore }: RowDefinition,
  products: ListedProduct[],
): ComparisonRow {
  const scores = products.map(getScore).map((score) => (typeof score === 'number' ? score : null));
  const bestIndexes = better ? findBestIndexes(scores, better) : [];
  const cells = products.map((product, index) => {
    const text = getText(product) ?? null;
    return { text, isBest: text !== null && bestIndexes.includes(index) };
  });
  return { label, cells };
}

/** A row in which the lowest amount wins, among the products that are in stock and deliverable. */
function defineCostRow(
  label: string,
  getAmount: RowDefinition['getScore'],
  getText: RowDefinition['getText'],
): RowDefinition {
  return {
    label,
    better: 'lower',
    getText,
    getScore: (product) => (isOrderable(product, 1) ? getAmount(product) : null),
  };
}

/** Returns the rows of the comparison that at least one product has a value for. */
export function useComparisonRows(products: ListedProduct[]): ComparisonRow[] {
  const common = useCommonText();
  const t = useCatalogueText();
  const format = useFormat();
  const language = useLanguage();
  const governorate = useAppSelector(selectGovernorate);
  const { formatTerms, describeDelivery } = useDeliveryText();
  const listProductSpecs = useProductSpecRows();

  // A price per watt and a price per kWh cannot be ranked together.
  const isSingleCategory = new Set(products.map((product) => product.category)).size === 1;
  const formatAmount = (amountIqd: number | null) => (amountIqd === null ? null : format.iqd(amountIqd));

  const offerRows: RowDefinition[] = [
    defineCostRow(
      t('compare.price'),
      (product) => product.priceIqd,
      (product) => format.iqd(product.priceIqd),
    ),
    defineCostRow(t('compare.offerPrice'), getEffectivePrice, (product) =>
      formatAmount(getSaving(product) > 0 ? product.offerPriceIqd : null),
    ),
    defineCostRow(
      t('compare.unitPrice'),
      (product) => isSingleCategory && getUnitPrice(product),
      (product) => formatUnitPrice(product, language),
    ),
    defineCostRow(
      t('compare.deliveryFee'),
      ({ delivery }) => delivery?.feeIqd,
      ({ delivery }) => (delivery ? formatTerms(delivery) : describeDelivery(null, governorate)),
    ),
    defineCostRow(
      t('compare.deliveredPrice'),
      (product) => getDeliveredPrice(product, 1),
      (product) => formatAmount(getDeliveredPrice(product, 1)),
    ),
    {
      label: t('compare.storeRating'),
      better: 'higher',
      getScore: ({ store }) => store.ratingCount > 0 && Number(store.ratingAvg.toFixed(1)),
      getText: ({ store }) => {
        const reviews = common('reviews', { count: store.ratingCount });
        return store.ratingCount > 0 ? `${store.ratingAvg.toFixed(1)} (${reviews})` : reviews;
      },
    },
  ];

  const specsByProduct = new Map(products.map((product) => [product, listProductSpecs(product)]));
  const specLabels = new Map([...specsByProduct.values()].flat().map(({ key, label }) => [key, label]));
  const specRows = [...specLabels].map(([key, label]): RowDefinition => {
    const findSpec = (product: ListedProduct) =>
      specsByProduct.get(product)?.find((spec) => spec.key === key);
    return {
      label,
      better: getBetterDirection(key),
      getText: (product) => findSpec(product)?.text,
      getScore: (product) => findSpec(product)?.value,
    };
  });

  return [...offerRows, ...specRows]
    .map((definition) => buildRow(definition, products))
    .filter((row) => row.cells.some((cell) => cell.text !== null));
}
