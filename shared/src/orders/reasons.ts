import type { Language, LocalizedText } from '../language';

/** An order stores its reason as text, so rewording an entry leaves earlier orders untranslated. */
export const ORDER_REASONS = {
  storeSuspended: {
    ar: 'المتجر متوقف حالياً عن استقبال الطلبات',
    en: 'The store is not taking orders for now',
  },
  outOfStock: { ar: 'نفدت كمية المنتج', en: 'The product is out of stock' },
  outOfArea: { ar: 'لا نستطيع الوصول إلى هذا العنوان', en: 'We cannot reach this address' },
  notConfirmedByBuyer: {
    ar: 'تعذّر الاتصال بالمشتري لتأكيد الطلب',
    en: 'We could not reach the buyer to confirm',
  },
  refusedAtDoor: { ar: 'رفض المشتري الاستلام', en: 'Refused at the door' },
  buyerUnreachable: { ar: 'تعذّر الوصول إلى المشتري', en: 'The buyer could not be reached' },
  storeNotResponding: { ar: 'المتجر لا يرد', en: 'The store is not responding' },
  cancellationRequested: { ar: 'طلب المشتري الإلغاء', en: 'The buyer asked to cancel' },
  falseOrder: { ar: 'الطلب وهمي', en: 'The order is false' },
} as const satisfies Record<string, LocalizedText>;

/** Returns a predefined `reason` in `language`, and free text unchanged. */
export function translateOrderReason(reason: string, language: Language): string {
  const translations = Object.values(ORDER_REASONS).find(({ ar, en }) => reason === ar || reason === en);
  return translations?.[language] ?? reason;
}
