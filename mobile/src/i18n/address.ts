import { defineTranslations } from './defineTranslations';

export const useAddressText = defineTranslations('address', {
  en: {
    city: 'City or district',
    details: 'Address details',
    detailsPlaceholder: 'Area, street and house number, near…',
    detailsHint: 'Name the nearest landmark, such as a mosque, school or market, so the driver finds you.',
  },
  ar: {
    city: 'المدينة أو القضاء',
    details: 'تفاصيل العنوان',
    detailsPlaceholder: 'المنطقة، المحلة، الزقاق، الدار، قرب…',
    detailsHint: 'اذكر أقرب نقطة دالة، مثل جامع أو مدرسة أو سوق، ليصلك السائق بسهولة.',
  },
});
