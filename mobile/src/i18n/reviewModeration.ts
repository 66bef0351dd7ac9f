import { defineTranslations } from './defineTranslations';

export const useReviewModerationText = defineTranslations('reviewModeration', {
  en: {
    visibility: 'Visibility',
    visible: 'Published',
    hidden: 'Hidden',
    emptyTitle: 'No reviews here',
    emptyMessage: 'Reviews that match this filter appear here, newest first.',
    hide: 'Hide',
    hideTitle: 'Hide this review?',
    hideMessage: "It leaves the store's rating. Its author sees the reason.",
    confirmHide: 'Hide review',
    reasons: {
      abuse: 'Insulting language',
      personalData: 'Contains personal details',
      spam: 'An advertisement, or unrelated to the product',
      fraud: 'Not a genuine purchase',
    },
    hideDone: 'The review is hidden.',
    restore: 'Restore',
    restoreDone: 'The review is restored.',
  },
  ar: {
    visibility: 'حالة التقييم',
    visible: 'المنشورة',
    hidden: 'المخفية',
    emptyTitle: 'لا توجد تقييمات هنا',
    emptyMessage: 'تظهر هنا التقييمات المطابقة لاختيارك، الأحدث أولاً.',
    hide: 'إخفاء',
    hideTitle: 'إخفاء هذا التقييم؟',
    hideMessage: 'لن يُحسب في تقييم المتجر، وسيرى كاتبه السبب.',
    confirmHide: 'إخفاء التقييم',
    reasons: {
      abuse: 'ألفاظ مسيئة',
      personalData: 'فيه بيانات شخصية',
      spam: 'إعلان أو لا يخص المنتج',
      fraud: 'الشراء غير حقيقي',
    },
    hideDone: 'أُخفي التقييم.',
    restore: 'إظهار',
    restoreDone: 'عاد التقييم إلى الظهور.',
  },
});
