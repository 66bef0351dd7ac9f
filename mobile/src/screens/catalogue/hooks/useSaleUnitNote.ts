import { SALE_UNIT_LABELS } from '@nahar/shared/catalogue/labels';
import type { SaleUnit } from '@nahar/shared/catalogue/types';
import { useLanguage } from '../../../i18n';
import { useCatalogueText } from '../../../i18n/catalogue';

/** Says what a price is for, or returns null for a single piece, which buyers assume. */
export function useSaleUnitNote(saleUnit: SaleUnit): string | null {
  const t = useCatalogueText();
  const unit = SALE_UNIT_LABELS[saleUnit][useLanguage()].toLowerCase();
  return saleUnit === 'piece' ? null : t('product.perUnit', { unit });
}
