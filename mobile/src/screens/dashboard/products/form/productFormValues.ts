import type { ModelSuggestion } from '@nahar/shared/catalogue/listing';
import { PRODUCT_LIMITS } from '@nahar/shared/catalogue/product-limits';
import {
  createProductSchema,
  type CreateProductInput,
  type UpdateProductInput,
} from '@nahar/shared/catalogue/product-schemas';
import { CATEGORY_SPEC_KEYS, isSpecKey, isTopLevelSpecKey } from '@nahar/shared/catalogue/specs';
import type { Category, Product, SaleUnit } from '@nahar/shared/catalogue/types';
import { createTextField } from '@nahar/shared/validation/fields';
import { encodeIssue } from '@nahar/shared/validation/issues';
import { array, object } from '@nahar/shared/validation/yup';
import { yupToFormErrors, type FormikErrors } from 'formik';

const TEXT_KEYS = [
  'title',
  'sku',
  'brand',
  'modelKey',
  'description',
  'warrantyMonths',
  'priceIqd',
  'offerPriceIqd',
  'stock',
  'watts',
  'batteryType',
  'capacityAh',
] as const;

type TextValues = Record<(typeof TEXT_KEYS)[number], string>;

export interface ExtraRow {
  label: string;
  value: string;
}

/** Every value is the text as typed. Specs of other categories are kept, so switching back loses nothing. */
export type ProductFormValues = TextValues & {
  saleUnit: SaleUnit;
  category: Category;
  photos: string[];
  specs: Record<string, string>;
  extraRows: ExtraRow[];
};

const extraRowSchema = object({
  label: createTextField(PRODUCT_LIMITS.specLabelLength)
    .test('required', encodeIssue('required'), (label, { parent }) => Boolean(label) || !parent.value)
    .test('unique', encodeIssue('duplicate'), (label, { options }) => {
      const rows: ExtraRow[] = options.context?.extraRows;
      return !label || (!isSpecKey(label) && rows.filter((row) => row.label.trim() === label).length === 1);
    }),
  value: createTextField(PRODUCT_LIMITS.specValueLength).test(
    'required',
    encodeIssue('required'),
    (value, { parent }) => Boolean(value) || !parent.label,
  ),
});

const formSchema = createProductSchema.shape({ extraRows: array(extraRowSchema) });

export function toFormValues(product: Partial<Product>): ProductFormValues {
  const specEntries = Object.entries(product.specs ?? {}).map(
    ([key, value]) => [key, String(value)] as const,
  );
  const textValues = Object.fromEntries(TEXT_KEYS.map((key) => [key, String(product[key] ?? '')]));
  return {
    ...(textValues as TextValues),
    category: product.category ?? 'panel',
    saleUnit: product.saleUnit ?? 'piece',
    photos: product.photos ?? [],
    specs: Object.fromEntries(specEntries.filter(([key]) => isSpecKey(key))),
    extraRows: specEntries.filter(([key]) => !isSpecKey(key)).map(([label, value]) => ({ label, value })),
  };
}

function omitOtherCategorySpecs(values: ProductFormValues) {
  const { watts, batteryType, capacityAh, specs, ...commonValues } = values;
  const specKeys = CATEGORY_SPEC_KEYS[values.category];
  return {
    ...commonValues,
    ...Object.fromEntries(specKeys.filter(isTopLevelSpecKey).map((key) => [key, values[key]])),
    specs: Object.fromEntries(specKeys.map((key) => [key, specs[key]])),
  };
}

export function validateProductForm(values: ProductFormValues): FormikErrors<ProductFormValues> {
  try {
    formSchema.validateSync(omitOtherCategorySpecs(values), {
      abortEarly: false,
      disableStackTrace: true,
      context: values,
    });
    return {};
  } catch (error) {
    return yupToFormErrors(error);
  }
}

/** Casts valid form values. */
export function toProductInput(values: ProductFormValues): CreateProductInput {
  const { extraRows, specs, ...fields } = omitOtherCategorySpecs(values);
  const extraSpecs = Object.fromEntries(extraRows.map(({ label, value }) => [label.trim(), value]));
  return createProductSchema.cast({ ...fields, specs: { ...specs, ...extraSpecs } });
}

/** Returns only what the user changed, so that saving an old form undoes neither a sale nor a colleague's edit. */
export function getProductChanges(
  product: Product,
  { stock, ...input }: CreateProductInput,
): UpdateProductInput {
  const initialInput: Record<string, unknown> = toProductInput(toFormValues(product));
  const changedEntries = Object.entries(input).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(initialInput[key]),
  );
  return { ...Object.fromEntries(changedEntries), stockDelta: stock - product.stock };
}

/** Takes the model's brand, sale unit and specs. A title that the user wrote is kept. */
export function applyModelSuggestion(
  values: ProductFormValues,
  suggestion: ModelSuggestion,
  keepTitle: boolean,
): ProductFormValues {
  const { title, brand, modelKey, saleUnit, watts, batteryType, capacityAh, specs } =
    toFormValues(suggestion);
  return {
    ...values,
    title: keepTitle ? values.title : title,
    brand,
    modelKey,
    saleUnit,
    watts,
    batteryType,
    capacityAh,
    specs,
  };
}
