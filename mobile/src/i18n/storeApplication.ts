import { defineTranslations } from './defineTranslations';

export const useStoreApplicationText = defineTranslations('storeApplication', {
  en: {
    title: 'Open a store',
    subtitle: 'Sell to buyers across Iraq',
    steps: { apply: 'Send your details', review: 'Nahar reviews them', sell: 'Start selling' },
    nameHint: 'As it appears on your licence or shop sign.',
    licence: 'Trade licence photo',
    licenceHint: 'The whole page, easy to read. Only you and Nahar’s admins can see it.',
    submit: 'Send the application',
    resubmit: 'Send it again',
    rejected: 'Your application needs changes',
    openDashboard: 'Open the dashboard',
    statuses: {
      pending: {
        title: 'Your application is under review',
        message: 'We will notify you of the decision. Meanwhile, you can set up your store.',
      },
      approved: { title: 'Your store is open', message: 'Buyers can now find it and order from it.' },
      suspended: {
        title: 'Your store is suspended',
        message: 'Buyers cannot see it. The dashboard shows why.',
      },
    },
  },
  ar: {
    title: 'افتح متجراً',
    subtitle: 'بِع للمشترين في كل العراق',
    steps: { apply: 'أرسل بياناتك', review: 'نراجع طلبك', sell: 'ابدأ البيع' },
    nameHint: 'كما هو في الإجازة أو على لافتة المحل.',
    licence: 'صورة الإجازة التجارية',
    licenceHint: 'صوّر الصفحة كاملة وبوضوح. لا يراها غيرك وغير إدارة نهار.',
    submit: 'إرسال الطلب',
    resubmit: 'إرسال الطلب من جديد',
    rejected: 'طلبك يحتاج إلى تعديل',
    openDashboard: 'فتح لوحة المتجر',
    statuses: {
      pending: { title: 'طلبك قيد المراجعة', message: 'يصلك إشعار بالقرار. يمكنك تجهيز متجرك من الآن.' },
      approved: { title: 'متجرك مفتوح', message: 'يستطيع المشترون الآن أن يجدوه ويطلبوا منه.' },
      suspended: { title: 'متجرك موقوف', message: 'لا يظهر للمشترين. تجد السبب في لوحة المتجر.' },
    },
  },
});
