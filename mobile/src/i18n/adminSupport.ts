import { defineTranslations } from './defineTranslations';

export const useAdminSupportText = defineTranslations('adminSupport', {
  en: { title: 'Support', answers: 'Common questions', parties: { buyers: 'Buyers', stores: 'Stores' } },
  ar: { title: 'الدعم', answers: 'الأسئلة الشائعة', parties: { buyers: 'المشترون', stores: 'المتاجر' } },
});
