import { defineTranslations } from './defineTranslations';

export const useDashboardText = defineTranslations('dashboard', {
  en: {
    title: 'Store dashboard',
    tabs: {
      StoreOrders: 'Orders',
      StoreProducts: 'Products',
      StoreChats: 'Chats',
      StoreReports: 'Reports',
      StoreStaff: 'Staff',
    },
    roles: { owner: 'Owner’s account', staff: 'Staff account' },
    menu: 'Store menu',
    settings: 'Store settings',
    storePage: 'Store page',
    reviews: 'Buyers’ reviews',
    support: 'Nahar support',
    cannedReplies: 'Ready replies',
    backToMarket: 'Back to the market',
    noAccess: {
      title: 'You have no access to this store',
      message: 'It may have closed, or you are not on its staff. Invitations appear in your Profile.',
    },
    noPermissions: {
      title: 'You have no permissions yet',
      message: 'Ask the owner to choose what you can work on.',
    },
    leave: {
      action: 'Leave this store',
      title: 'Leave {{store}}?',
      message: 'You will lose access to its dashboard. Only a new invitation brings it back.',
    },
    banners: {
      reason: 'Reason: {{reason}}',
      pending: {
        title: 'Under review',
        message: 'Buyers will see your products once the store is approved.',
        action: 'Set up',
      },
      rejected: {
        title: 'The application needs changes',
        message: 'Buyers cannot see the store yet.',
        action: 'Correct',
      },
      suspended: {
        title: 'The store is suspended',
        message: 'Buyers cannot see it. Confirmed orders can still be delivered.',
        action: 'Support',
      },
    },
    firstSteps: {
      title: 'First steps',
      progress: 'Set up your store: {{completedCount}} of {{stepCount}}',
      continue: 'Continue',
      product: { title: 'Add your products', hint: 'One by one, or from an Excel file' },
      logo: { title: 'Add your logo', hint: 'Buyers see it beside your name' },
      deliveryDays: { title: 'Set delivery times', hint: 'Fee and days for each governorate' },
      policy: { title: 'State your warranty and returns', hint: 'Buyers read it before they order' },
      staff: { title: 'Invite your staff', hint: 'If someone works with you' },
    },
  },
  ar: {
    title: 'لوحة المتجر',
    tabs: {
      StoreOrders: 'الطلبات',
      StoreProducts: 'المنتجات',
      StoreChats: 'المحادثات',
      StoreReports: 'التقارير',
      StoreStaff: 'الموظفون',
    },
    roles: { owner: 'حساب المالك', staff: 'حساب موظف' },
    menu: 'قائمة المتجر',
    settings: 'إعدادات المتجر',
    storePage: 'صفحة المتجر',
    reviews: 'تقييمات المشترين',
    support: 'دعم نهار',
    cannedReplies: 'الردود الجاهزة',
    backToMarket: 'العودة إلى السوق',
    noAccess: {
      title: 'لا يمكنك دخول هذا المتجر',
      message: 'ربما أُغلق المتجر، أو أنك لست من موظفيه. تجد الدعوات في صفحة حسابي.',
    },
    noPermissions: { title: 'ليست لديك صلاحيات بعد', message: 'اطلب من المالك أن يحدّد ما تعمل عليه.' },
    leave: {
      action: 'ترك العمل في المتجر',
      title: 'ترك العمل في {{store}}؟',
      message: 'لن تستطيع دخول لوحة المتجر إلا بدعوة جديدة.',
    },
    banners: {
      reason: 'السبب: {{reason}}',
      pending: {
        title: 'المتجر قيد المراجعة',
        message: 'تظهر منتجاتك للمشترين بعد اعتماد المتجر.',
        action: 'جهّزه',
      },
      rejected: {
        title: 'طلب الانضمام يحتاج إلى تعديل',
        message: 'لا يظهر المتجر للمشترين بعد.',
        action: 'صحّحه',
      },
      suspended: {
        title: 'المتجر موقوف',
        message: 'لا يظهر للمشترين، ويمكنك إكمال الطلبات المؤكدة.',
        action: 'الدعم',
      },
    },
    firstSteps: {
      title: 'الخطوات الأولى',
      progress: 'جهّز متجرك: {{completedCount}} من {{stepCount}}',
      continue: 'أكمل',
      product: { title: 'أضف منتجاتك', hint: 'واحداً واحداً، أو من ملف Excel' },
      logo: { title: 'أضف شعار المتجر', hint: 'يراه المشترون بجانب اسمك' },
      deliveryDays: { title: 'حدّد مدة التوصيل', hint: 'الأجرة والأيام لكل محافظة' },
      policy: { title: 'اكتب شروط الضمان والإرجاع', hint: 'يقرؤها المشتري قبل أن يطلب' },
      staff: { title: 'ادعُ موظفيك', hint: 'إن كان معك من يساعدك' },
    },
  },
});
