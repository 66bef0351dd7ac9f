import { defineTranslations } from './defineTranslations';

export const useStoreSettingsText = defineTranslations('storeSettings', {
  en: {
    fields: {
      name: 'Store name',
      contactPhone: 'Contact phone',
      contactPhoneHint: 'Buyers see this number and can call it.',
      governorates: 'Governorates you deliver to',
      deliveryFee: 'Delivery fee',
      deliveryFeeHint: 'Charged once per order. Enter 0 for free delivery.',
    },
    profile: {
      title: 'Store details',
      summary: 'Name, phone, about, logo and cover',
      lockedNameHint:
        'The name is fixed during review and once verified. To change it, write to Nahar support.',
      about: 'About the store',
      aboutHint: 'Where you are, the brands you carry, and whether you install.',
      logo: 'Logo',
      cover: 'Cover photo',
      coverHint: 'A wide photo of your shop or your work, shown at the top of your page.',
    },
    delivery: {
      title: 'Delivery',
      summary: 'Governorates, fees and days',
      byGovernorate: 'By governorate',
      byGovernorateHint:
        'An empty fee uses the delivery fee above. Type the days, or choose one time for all:',
      fee: 'Fee (IQD)',
      days: 'Days',
      feeTo: 'Delivery fee to {{governorate}}',
      daysTo: 'Delivery days to {{governorate}}',
    },
    policy: {
      title: 'Warranty and returns',
      summary: 'What you promise buyers',
      label: 'Your policy',
      guidance:
        'Say how long the warranty lasts, what it covers, how to claim it, and within how many days a buyer can return an item.',
    },
    support: { title: 'Nahar support', summary: 'Your store’s own conversation with us' },
    ownership: 'Ownership',
    transfer: {
      title: 'Transfer the store',
      summary: 'To a staff member who accepts',
      explanation:
        'The new owner takes over the products, orders, staff and licence photo. Nothing changes until they accept.',
      newOwner: 'New owner',
      offer: 'Offer the store',
      confirmTitle: 'Offer the store to {{name}}?',
      confirmMessage:
        'Once they accept, you lose all access to the store. Until then you can withdraw the offer.',
      confirm: 'Send the offer',
      waiting: 'Has not answered yet. The offer is in their Profile.',
      withdraw: 'Withdraw the offer',
      empty: {
        title: 'No staff to transfer to',
        message: 'Invite the new owner to your staff first. Once they join, you can choose them here.',
        action: 'Go to Staff',
      },
    },
    close: {
      action: 'Close the store',
      summary: 'For good, once no order is open',
      title: 'Close {{store}} for good?',
      message:
        'Its products leave the market, and you and your staff lose the dashboard. Download any reports you need first. This cannot be undone.',
      word: 'close',
      done: 'The store is closed.',
    },
    withdraw: {
      action: 'Withdraw the application',
      summary: 'You can apply again later',
      title: 'Withdraw the application for {{store}}?',
      message: 'You lose the products, settings and staff that you have prepared. You can apply again later.',
      word: 'withdraw',
      done: 'The application is withdrawn.',
    },
  },
  ar: {
    fields: {
      name: 'اسم المتجر',
      contactPhone: 'رقم التواصل',
      contactPhoneHint: 'يظهر هذا الرقم للمشترين ليتصلوا بك.',
      governorates: 'المحافظات التي توصّل إليها',
      deliveryFee: 'أجرة التوصيل',
      deliveryFeeHint: 'تُحسب مرة واحدة لكل طلب. اكتب 0 للتوصيل المجاني.',
    },
    profile: {
      title: 'بيانات المتجر',
      summary: 'الاسم والرقم والنبذة والشعار والغلاف',
      lockedNameHint: 'الاسم ثابت أثناء المراجعة وبعد التوثيق. لتغييره راسل دعم نهار.',
      about: 'نبذة عن المتجر',
      aboutHint: 'أين موقعك، وما الماركات التي تبيعها، وهل توفّر النصب.',
      logo: 'الشعار',
      cover: 'صورة الغلاف',
      coverHint: 'صورة عريضة لمحلك أو لأعمالك، تظهر أعلى صفحة المتجر.',
    },
    delivery: {
      title: 'التوصيل',
      summary: 'المحافظات والأجور والمدة',
      byGovernorate: 'حسب المحافظة',
      byGovernorateHint: 'إن تركت الأجرة فارغة تُعتمد الأجرة أعلاه. اكتب عدد الأيام، أو اختر مدة واحدة للكل:',
      fee: 'الأجرة (د.ع)',
      days: 'الأيام',
      feeTo: 'أجرة التوصيل إلى {{governorate}}',
      daysTo: 'أيام التوصيل إلى {{governorate}}',
    },
    policy: {
      title: 'الضمان والإرجاع',
      summary: 'ما تتعهّد به للمشتري',
      label: 'شروط متجرك',
      guidance: 'اذكر مدة الضمان وما يشمله وكيف يطالب به المشتري، وخلال كم يوماً يمكنه إرجاع المنتج.',
    },
    support: { title: 'دعم نهار', summary: 'محادثة خاصة بمتجرك مع فريقنا' },
    ownership: 'الملكية',
    transfer: {
      title: 'نقل ملكية المتجر',
      summary: 'إلى أحد الموظفين بعد موافقته',
      explanation:
        'تنتقل المنتجات والطلبات والموظفون وصورة الإجازة إلى المالك الجديد. لا يتغيّر شيء قبل أن يوافق.',
      newOwner: 'المالك الجديد',
      offer: 'عرض نقل الملكية',
      confirmTitle: 'عرض المتجر على {{name}}؟',
      confirmMessage: 'بعد قبول العرض لن تستطيع دخول لوحة المتجر. يمكنك سحبه قبل ذلك.',
      confirm: 'إرسال العرض',
      waiting: 'بانتظار الرد. يظهر العرض للموظف في صفحة حسابي.',
      withdraw: 'سحب العرض',
      empty: {
        title: 'لا يوجد موظف تنقل إليه المتجر',
        message: 'ادعُ المالك الجديد إلى موظفيك أولاً، وبعد انضمامه تختاره من هنا.',
        action: 'الذهاب إلى الموظفين',
      },
    },
    close: {
      action: 'إغلاق المتجر',
      summary: 'نهائياً، بعد إكمال الطلبات الجارية',
      title: 'إغلاق {{store}} نهائياً؟',
      message:
        'تختفي منتجاته من السوق، وتُغلق لوحته أمامك وأمام موظفيك. نزّل ما تحتاجه من التقارير أولاً. لا يمكن التراجع عن الإغلاق.',
      word: 'إغلاق',
      done: 'تم إغلاق المتجر.',
    },
    withdraw: {
      action: 'سحب الطلب',
      summary: 'يمكنك التقديم من جديد لاحقاً',
      title: 'سحب طلب فتح {{store}}؟',
      message: 'ستفقد ما جهّزته من منتجات وإعدادات وموظفين. يمكنك التقديم من جديد لاحقاً.',
      word: 'سحب',
      done: 'تم سحب الطلب.',
    },
  },
});
