import { defineTranslations } from './defineTranslations';

export const useStoreChatsText = defineTranslations('storeChats', {
  en: { cannedReplies: 'Ready replies' },
  ar: { cannedReplies: 'الردود الجاهزة' },
});
