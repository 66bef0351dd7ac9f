import { ORDER_REASONS } from '@nahar/shared/orders/reasons';
import { defineTranslations } from './defineTranslations';

export const useAdminDecisionText = defineTranslations('adminDecisions', {
  en: {
    store_approved: {
      label: 'Approve',
      title: 'Approve {{subject}}?',
      message: 'The store and its products appear to buyers at once.',
    },
    store_rejected: {
      label: 'Reject',
      title: 'Reject {{subject}}?',
      message: 'The owner sees the reason, and can correct the application and send it again.',
      reasons: {
        first: 'The licence photo is not clear',
        second: 'The licence has expired',
        third: 'The store name does not match the licence',
      },
    },
    store_suspended: {
      label: 'Suspend',
      title: 'Suspend {{subject}}?',
      message:
        'The store is hidden and its pending orders are rejected. It can finish confirmed orders. The owner sees the reason.',
      reasons: {
        first: 'Repeated complaints from buyers',
        second: 'Counterfeit or misdescribed products',
        third: 'The store does not answer its orders',
      },
    },
    store_reinstated: {
      label: 'Reinstate',
      title: 'Reinstate {{subject}}?',
      message: 'The store returns to the market with its products as they were.',
    },
    store_verified: {
      label: 'Verify',
      title: 'Verify {{subject}}?',
      message: 'The badge tells buyers that Nahar has checked this company.',
    },
    store_unverified: {
      label: 'Remove badge',
      title: 'Remove the badge of {{subject}}?',
      message: 'The store stays open. The owner sees the reason.',
      reasons: {
        first: 'The licence has expired',
        second: 'The company’s details have changed',
        third: 'Repeated complaints from buyers',
      },
    },
    product_hidden: {
      label: 'Hide',
      title: 'Hide {{subject}}?',
      message: 'Buyers cannot see or order it until an admin restores it. The store sees the reason.',
      reasons: {
        first: 'Misleading price or specifications',
        second: 'Counterfeit product',
        third: 'Not solar equipment',
      },
    },
    product_restored: {
      label: 'Restore',
      title: 'Restore {{subject}}?',
      message: 'Buyers can see it again, unless the store has archived it.',
    },
    order_ended: {
      label: 'End the order',
      title: 'End order {{subject}}?',
      message:
        'Its items return to stock, and the buyer and the store see the reason. This cannot be undone.',
      reasons: {
        first: ORDER_REASONS.storeNotResponding.en,
        second: ORDER_REASONS.cancellationRequested.en,
        third: ORDER_REASONS.falseOrder.en,
      },
    },
    buyer_blocked: {
      label: 'Block buyer',
      title: 'Block {{subject}} from ordering?',
      message: 'They can still browse and write to support. Their open orders stay open.',
      reasons: {
        first: 'Places false orders',
        second: 'Repeatedly refuses delivery',
        third: 'Gives a false address or phone',
      },
    },
    buyer_unblocked: {
      label: 'Unblock',
      title: 'Unblock {{subject}}?',
      message: 'They can place orders again at once.',
    },
  },
  ar: {
    store_approved: {
      label: 'اعتماد',
      title: 'اعتماد {{subject}}؟',
      message: 'يظهر المتجر ومنتجاته للمشترين فوراً.',
    },
    store_rejected: {
      label: 'رفض',
      title: 'رفض طلب {{subject}}؟',
      message: 'يرى المالك السبب، ويمكنه تصحيح الطلب وإرساله من جديد.',
      reasons: {
        first: 'صورة الإجازة غير واضحة',
        second: 'الإجازة منتهية الصلاحية',
        third: 'اسم المتجر لا يطابق الإجازة',
      },
    },
    store_suspended: {
      label: 'إيقاف',
      title: 'إيقاف {{subject}}؟',
      message: 'يختفي المتجر من السوق وتُرفض طلباته غير المؤكدة، ويمكنه إكمال المؤكدة. يرى المالك السبب.',
      reasons: {
        first: 'شكاوى متكررة من المشترين',
        second: 'منتجات مقلّدة أو مخالفة للوصف',
        third: 'المتجر لا يرد على الطلبات',
      },
    },
    store_reinstated: {
      label: 'رفع الإيقاف',
      title: 'رفع الإيقاف عن {{subject}}؟',
      message: 'يعود المتجر إلى السوق بمنتجاته كما كانت.',
    },
    store_verified: {
      label: 'توثيق',
      title: 'توثيق {{subject}}؟',
      message: 'تؤكد الشارة للمشترين أن إدارة نهار تحقّقت من هذه الشركة.',
    },
    store_unverified: {
      label: 'سحب التوثيق',
      title: 'سحب التوثيق من {{subject}}؟',
      message: 'يبقى المتجر مفتوحاً. يرى المالك السبب.',
      reasons: {
        first: 'الإجازة منتهية الصلاحية',
        second: 'تغيّرت بيانات الشركة',
        third: 'شكاوى متكررة من المشترين',
      },
    },
    product_hidden: {
      label: 'إخفاء',
      title: 'إخفاء {{subject}}؟',
      message: 'لن يراه المشترون أو يطلبوه حتى تعيده الإدارة. يرى المتجر السبب.',
      reasons: {
        first: 'السعر أو المواصفات مضلّلة',
        second: 'منتج مقلّد',
        third: 'ليس من معدات الطاقة الشمسية',
      },
    },
    product_restored: {
      label: 'إظهار',
      title: 'إظهار {{subject}}؟',
      message: 'يعود إلى السوق، إلا إذا كان المتجر قد أرشفه.',
    },
    order_ended: {
      label: 'إنهاء الطلب',
      title: 'إنهاء الطلب {{subject}}؟',
      message: 'تعود الكمية إلى المخزون، ويرى المشتري والمتجر السبب. لا يمكن التراجع عن ذلك.',
      reasons: {
        first: ORDER_REASONS.storeNotResponding.ar,
        second: ORDER_REASONS.cancellationRequested.ar,
        third: ORDER_REASONS.falseOrder.ar,
      },
    },
    buyer_blocked: {
      label: 'حظر المشتري',
      title: 'حظر {{subject}} من الطلب؟',
      message: 'يبقى بإمكانه التصفّح ومراسلة الدعم، ولا تتأثر طلباته الجارية.',
      reasons: {
        first: 'يرسل طلبات وهمية',
        second: 'يرفض الاستلام باستمرار',
        third: 'يعطي عنواناً أو رقماً غير صحيح',
      },
    },
    buyer_unblocked: {
      label: 'رفع الحظر',
      title: 'رفع الحظر عن {{subject}}؟',
      message: 'يستطيع الطلب من جديد فوراً.',
    },
  },
});
