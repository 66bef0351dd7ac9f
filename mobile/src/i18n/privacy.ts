import { defineTranslations } from './defineTranslations';

export const usePrivacyText = defineTranslations('privacy', {
  en: {
    title: 'Privacy and your data',
    promise:
      'We do not sell your data or share it with advertisers. Nahar has no advertising or tracking tools.',
    topics: {
      stored: {
        title: 'What we keep',
        body: 'Your phone number, name, governorate, settings and saved addresses, with your orders, chats, reviews, notifications and lesson progress. Nahar does not read your location or contacts, and removes location data from the photos that you upload.',
      },
      stores: {
        title: 'What a store sees',
        body: 'Your name, phone, address and note, only on the orders that you place with it. In a chat it sees your name and messages, never your number. Its sales reports hold no name, phone or street.',
      },
      others: {
        title: 'What others see',
        body: 'Your reviews are public, with your name. Nahar’s administrators can look up an order to solve a problem, and read what you send to support. Your number goes to the SMS provider only to deliver Nahar’s messages, such as your sign-in code.',
      },
      device: {
        title: 'What stays on this device',
        body: 'Your sign-in, cart, compare list, recent searches and unsent messages, and the pages and courses that you opened, for use offline. Signing out clears all of them except the courses.',
      },
    },
    export: 'Download my data',
    exportHint: 'One file with your account’s data',
    deletion: {
      title: 'Delete account',
      warning: 'Deletion takes effect at once and cannot be undone.',
      removedTitle: 'What is deleted',
      removed: {
        profile: 'Your name, number, addresses and cart',
        chats: 'Your chats and their photos, and your order notes',
        progress: 'Your lesson progress and your staff roles in stores',
        pending: 'Pending orders are cancelled',
      },
      retainedTitle: 'What stays',
      retained: {
        reviews: 'Your reviews, shown as “Former buyer”',
        orders: 'The stores’ records of your orders, with nothing that identifies you',
        open: 'A confirmed or shipped order keeps its address and phone until it ends',
        block:
          'If ordering is suspended for you, a coded fingerprint of your number, used only to keep the suspension if you sign up again',
      },
      returning: 'You can sign up again with the same number, as a new account.',
      ownsStore: 'You own {{store}}. Close it or transfer it before deleting your account.',
      storeSettings: 'Store settings',
      action: 'Delete my account',
      confirmTitle: 'Delete your account for good?',
      confirmationWord: 'DELETE',
      confirm: 'Delete for good',
      done: 'Your account has been deleted.',
    },
  },
  ar: {
    title: 'الخصوصية وبياناتك',
    promise: 'لا نبيع بياناتك ولا نشاركها مع المعلنين. ليس في نهار إعلانات ولا أدوات تتبّع.',
    topics: {
      stored: {
        title: 'ما نحفظه',
        body: 'رقم هاتفك واسمك ومحافظتك وإعداداتك وعناوينك، مع طلباتك ومحادثاتك وتقييماتك وإشعاراتك وتقدّمك في الدروس. لا يقرأ نهار موقعك ولا جهات اتصالك، ويزيل بيانات الموقع من الصور التي ترفعها.',
      },
      stores: {
        title: 'ما يراه المتجر',
        body: 'اسمك ورقمك وعنوانك وملاحظتك، في الطلبات التي تطلبها منه فقط. وفي المحادثة يرى اسمك ورسائلك دون رقمك. تقارير مبيعاته لا تحمل اسماً ولا رقماً ولا عنوان سكن.',
      },
      others: {
        title: 'ما يراه الآخرون',
        body: 'تقييماتك تظهر للجميع مع اسمك. تستطيع إدارة نهار الاطلاع على طلب لحل مشكلة فيه، وتقرأ ما ترسله إلى الدعم. يصل رقمك إلى مزوّد الرسائل النصية لإيصال رسائل نهار فقط، مثل رمز الدخول.',
      },
      device: {
        title: 'ما يبقى على هذا الجهاز',
        body: 'تسجيل دخولك وسلتك وقائمة المقارنة وآخر ما بحثت عنه ورسائلك غير المرسلة، والصفحات والدورات التي فتحتها لتعمل دون إنترنت. تسجيل الخروج يمسحها كلها عدا الدورات.',
      },
    },
    export: 'تنزيل بياناتي',
    exportHint: 'ملف واحد فيه بيانات حسابك',
    deletion: {
      title: 'حذف الحساب',
      warning: 'الحذف يتم فوراً ولا يمكن التراجع عنه.',
      removedTitle: 'ما يُحذف',
      removed: {
        profile: 'اسمك ورقمك وعناوينك وسلتك',
        chats: 'محادثاتك وصورها، وملاحظاتك على الطلبات',
        progress: 'تقدّمك في الدروس وصلاحياتك في المتاجر',
        pending: 'تُلغى الطلبات التي ما زالت قيد الانتظار',
      },
      retainedTitle: 'ما يبقى',
      retained: {
        reviews: 'تقييماتك، وتظهر باسم «مشترٍ سابق»',
        orders: 'سجل طلباتك لدى المتاجر، دون ما يدلّ عليك',
        open: 'الطلب المؤكَّد أو المشحون يحتفظ بالعنوان والرقم حتى ينتهي',
        block:
          'إذا كان الطلب موقوفاً على حسابك: بصمة مشفّرة لرقمك، لا نستخدمها إلا ليبقى الإيقاف إن سجّلت من جديد',
      },
      returning: 'يمكنك التسجيل بالرقم نفسه لاحقاً، بحساب جديد.',
      ownsStore: 'أنت مالك {{store}}. أغلق المتجر أو انقل ملكيته قبل حذف حسابك.',
      storeSettings: 'إعدادات المتجر',
      action: 'احذف حسابي',
      confirmTitle: 'حذف حسابك نهائياً؟',
      confirmationWord: 'حذف',
      confirm: 'حذف نهائي',
      done: 'تم حذف حسابك.',
    },
  },
});
