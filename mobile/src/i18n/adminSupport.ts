import { defineTranslations } from './defineTranslations';

export const useAdminSupportText = defineTranslations('adminSupport', {
  en: { buyers: 'From buyers', stores: 'From stores' },
  ar: { buyers: 'من المشترين', stores: 'من المتاجر' },
});
