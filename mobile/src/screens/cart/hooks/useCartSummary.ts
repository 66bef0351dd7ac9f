import { useCommonText } from '../../../i18n';
import { useCartText } from '../../../i18n/cart';
import type { CartGroup } from '../cartGroups';

/** `3 products from 2 stores`, or undefined without groups. */
export function useCartSummary(groups: CartGroup[]): string | undefined {
  const t = useCartText();
  const common = useCommonText();
  if (groups.length === 0) return undefined;
  const lineCount = groups.flatMap((group) => group.lines).length;
  return `${common('products', { count: lineCount })} ${t('fromStores', { count: groups.length })}`;
}
