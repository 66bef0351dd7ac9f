import { findImplausiblePrice, type PriceWarning } from '@nahar/shared/catalogue/implausible-price';
import { useState } from 'react';
import { ConfirmDialog } from '../../../../components';
import { useFormat } from '../../../../i18n';
import { useStoreProductsText } from '../../../../i18n/storeProducts';

interface PendingQuestion {
  direction: PriceWarning['direction'];
  priceIqd: number;
  resolve: (isConfirmed: boolean) => void;
}

/** `confirmPrice` resolves to true at once for a plausible price, and otherwise asks through `priceDialog`. */
export function usePriceConfirmation() {
  const t = useStoreProductsText();
  const format = useFormat();
  const [question, setQuestion] = useState<PendingQuestion | null>(null);

  async function confirmPrice(product: Parameters<typeof findImplausiblePrice>[0]): Promise<boolean> {
    const warning = findImplausiblePrice(product);
    if (!warning) return true;
    const priceIqd = product[warning.field] ?? product.priceIqd;
    return new Promise((resolve) => setQuestion({ direction: warning.direction, priceIqd, resolve }));
  }

  function answerQuestion(isConfirmed: boolean) {
    question?.resolve(isConfirmed);
    setQuestion(null);
  }

  const priceDialog = question && (
    <ConfirmDialog
      visible
      title={t('implausible.title')}
      message={t(`implausible.${question.direction}`, { price: format.iqd(question.priceIqd) })}
      confirmLabel={t('implausible.confirm')}
      cancelLabel={t('implausible.cancel')}
      onConfirm={() => answerQuestion(true)}
      onClose={() => answerQuestion(false)}
    />
  );

  return { confirmPrice, priceDialog };
}
