import { defineTranslations } from './defineTranslations';

export const useNavigationText = defineTranslations('navigation', {
  en: {
    tabs: { Home: 'Home', Orders: 'Orders', Chats: 'Chats', Learn: 'Learn', Profile: 'Profile' },
    tagline: 'Iraq’s solar marketplace',
    cart: 'Cart',
    notifications: 'Notifications',
    support: 'Nahar support',
    planner: 'Size your system',
    dashboard: 'Store dashboard',
    admin: 'Admin console',
    signIn: 'Sign in',
    guestOrders: {
      title: 'Follow your orders here',
      message: 'Sign in to order and track each delivery live.',
    },
    guestChats: {
      title: 'Ask before you buy',
      message: 'Sign in to chat with stores and with Nahar support.',
    },
    notFound: {
      title: 'Page not found',
      message: 'The link may be incomplete or out of date.',
      action: 'Go to Home',
    },
  },
  ar: {
    tabs: { Home: 'الرئيسية', Orders: 'طلباتي', Chats: 'المحادثات', Learn: 'تعلّم', Profile: 'حسابي' },
    tagline: 'سوق الطاقة الشمسية',
    cart: 'السلة',
    notifications: 'الإشعارات',
    support: 'دعم نهار',
    planner: 'احسب منظومتك',
    dashboard: 'لوحة المتجر',
    admin: 'لوحة الإدارة',
    signIn: 'تسجيل الدخول',
    guestOrders: { title: 'تابع طلباتك من هنا', message: 'سجّل الدخول لتطلب وتتابع التوصيل لحظة بلحظة.' },
    guestChats: { title: 'اسأل قبل أن تشتري', message: 'سجّل الدخول لتراسل المتاجر ودعم نهار.' },
    notFound: {
      title: 'الصفحة غير موجودة',
      message: 'قد يكون الرابط ناقصاً أو قديماً.',
      action: 'الذهاب إلى الرئيسية',
    },
  },
});
