import { defineTranslations } from './defineTranslations';

export const useCartToastText = defineTranslations('cartToasts', {
  en: {
    added: 'Added to your cart',
    addedInPart: 'We added what is available now. Check the quantities in your cart.',
    noStock: 'No more of this is available right now.',
    cartFull: 'The cart holds up to {{max}} different products. Order or remove some first.',
    viewCart: 'View cart',
    checkoutRecovered: 'The order that you sent reached the store. You will find it in your orders.',
  },
  ar: {
    added: 'أُضيف إلى سلتك',
    addedInPart: 'أضفنا المتوفر حالياً. راجع الكميات في سلتك.',
    noStock: 'لا تتوفر كمية إضافية حالياً.',
    cartFull: 'تتسع السلة لـ {{max}} منتج مختلف. اطلب بعضها أو أزله أولاً.',
    viewCart: 'عرض السلة',
    checkoutRecovered: 'الطلب الذي أرسلته وصل إلى المتجر، وتجده في طلباتك.',
  },
});
