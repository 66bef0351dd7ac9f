import { defineTranslations } from './defineTranslations';

export const useCannedRepliesText = defineTranslations('cannedReplies', {
  en: {
    explanation:
      'A buyer who taps a question gets its answer at once, marked as automatic. You can also insert an answer into your own message.',
    emptyTitle: 'No ready replies yet',
    emptyMessage: 'Answer the questions you hear most, once, and buyers get the answer at any hour.',
    ideasTitle: 'Questions that buyers often ask',
    ideas: {
      installation: 'Do you install?',
      warranty: 'How long is the warranty?',
      returns: 'How do I return a product?',
      hours: 'When are you open?',
    },
    add: 'Add a question',
    editTitle: 'Edit the question',
    editLabel: 'Edit: {{question}}',
    deleteLabel: 'Delete: {{question}}',
    deleteTitle: 'Delete this question and its answer?',
    deleted: 'The question is deleted.',
    question: 'Question',
    answer: 'Answer',
    keywords: 'Other words for it',
    keywordsHint: 'The question is suggested when a buyer types one of these words.',
  },
  ar: {
    explanation:
      'حين يضغط المشتري على سؤال يصله جوابه فوراً بعلامة «رد تلقائي». ويمكنك أيضاً إدراج الجواب في رسالتك.',
    emptyTitle: 'لا توجد ردود جاهزة بعد',
    emptyMessage: 'أجب مرة واحدة عن الأسئلة المتكررة، ليحصل المشترون على الجواب في أي وقت.',
    ideasTitle: 'أسئلة يكثر أن يطرحها المشترون',
    ideas: {
      installation: 'هل يتوفر نصب؟',
      warranty: 'ما مدة الضمان؟',
      returns: 'كيف أُرجع منتجاً؟',
      hours: 'متى الدوام؟',
    },
    add: 'إضافة سؤال',
    editTitle: 'تعديل السؤال',
    editLabel: 'تعديل: {{question}}',
    deleteLabel: 'حذف: {{question}}',
    deleteTitle: 'حذف هذا السؤال وجوابه؟',
    deleted: 'حُذف السؤال.',
    question: 'السؤال',
    answer: 'الجواب',
    keywords: 'كلمات أخرى تدل عليه',
    keywordsHint: 'يُقترح السؤال على المشتري حين يكتب إحدى هذه الكلمات.',
  },
});
