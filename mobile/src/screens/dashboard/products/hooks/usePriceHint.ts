import { parseIqd } from '@nahar/shared/money/iqd';
import { useFormat } from '../../../../i18n';

/** Repeats a typed price with grouped digits, which shows a missing or an extra zero at a glance. */
export function usePriceHint(): (text?: string) => string | undefined {
  const format = useFormat();
  return (text = '') => {
    const priceIqd = parseIqd(text);
    return priceIqd > 0 ? format.iqd(priceIqd) : undefined;
  };
}
