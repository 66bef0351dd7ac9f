import { Banner } from '../../../components';
import { useCommonText, useFormat } from '../../../i18n';
import { useCartText } from '../../../i18n/cart';
import type { CartLine } from '../cartGroups';
import { useCartLineActions } from '../hooks/useCartLineActions';

/** Says what has changed on a line, and offers the edit that makes it orderable. */
export function LineNotices({ line: { storedItem, item, issue, stock = 0 } }: { line: CartLine }) {
  const t = useCartText();
  const common = useCommonText();
  const format = useFormat();
  const { setQuantity, removeLine } = useCartLineActions(storedItem);
  const prices = { previous: format.iqd(storedItem.unitPriceIqd), current: format.iqd(item.unitPriceIqd) };
  const stockParams = { stock: format.number(stock) };

  if (issue === 'unavailable' || issue === 'soldOut') {
    return (
      <Banner tone="error" message={t(issue)} action={{ label: common('remove'), onPress: removeLine }} />
    );
  }
  return (
    <>
      {item.unitPriceIqd > storedItem.unitPriceIqd && (
        <Banner tone="warning" icon="arrow-up" message={t('priceRose', prices)} />
      )}
      {item.unitPriceIqd < storedItem.unitPriceIqd && (
        <Banner tone="success" icon="arrow-down" message={t('priceFell', prices)} />
      )}
      {issue === 'lowStock' && (
        <Banner
          tone="error"
          message={t('lowStock', stockParams)}
          action={{ label: t('reduceTo', stockParams), onPress: () => setQuantity(stock) }}
        />
      )}
    </>
  );
}
