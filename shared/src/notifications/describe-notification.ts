import type { Language } from '../language';
import { formatIqd } from '../money/iqd';
import { isolateText } from '../text/bidi';
import type { AppNotification, NotificationType } from './types';

interface TemplateValues {
  store: string;
  order: string;
  total: string;
  product: string;
}

type Templates = Record<NotificationType, [title: string, body: string]>;

/** A store or product name can have either gender, so none is the subject of a verb. */
function createArabicTexts({ store, order, total, product }: TemplateValues): Templates {
  return {
    order_confirmed: [`تم تأكيد طلبك ${order}`, `طلبك قيد التجهيز لدى ${store}.`],
    order_shipped: [`طلبك ${order} في الطريق`, `جهّز ${total} نقداً عند الاستلام.`],
    order_delivered: [`تم تسليم طلبك ${order}`, `قيّم ما اشتريته من ${store} ليستفيد غيرك.`],
    order_rejected: [`رُفض طلبك ${order}`, 'افتح الطلب لتعرف السبب. ليس عليك أي مبلغ.'],
    order_cancelled: [`أُلغي طلبك ${order}`, `أبلغنا ${store} بالإلغاء. ليس عليك أي مبلغ.`],
    order_undelivered: [`تعذّر تسليم طلبك ${order}`, 'افتح الطلب لتعرف السبب أو تطلبه من جديد.'],
    store_order_placed: [`طلب جديد ${order}`, `طلب بقيمة ${total} ينتظر تأكيد ${store}.`],
    store_order_cancelled: [`ألغى المشتري الطلب ${order}`, `عادت الكمية إلى مخزون ${store}.`],
    store_order_ended: [`أنهت إدارة نهار الطلب ${order}`, `عادت الكمية إلى مخزون ${store}.`],
    store_approved: ['تمت الموافقة على متجرك', `أصبح متجرك «${store}» ظاهراً للمشترين.`],
    store_rejected: ['طلب فتح المتجر يحتاج إلى تعديل', `صحّح طلب ${store} وأرسله من جديد.`],
    store_suspended: ['تم إيقاف متجرك', `لا يظهر متجرك «${store}» للمشترين حالياً.`],
    store_reinstated: ['عاد متجرك إلى السوق', `أصبح متجرك «${store}» ظاهراً للمشترين من جديد.`],
    store_verified: ['أصبح متجرك موثّقاً', `تظهر شارة التوثيق بجانب ${store}.`],
    store_unverified: ['أُزيلت شارة التوثيق', `لم يعد متجرك «${store}» يحمل شارة التوثيق.`],
    store_transfer_offered: ['عرض نقل ملكية', `يريد مالك ${store} نقل المتجر إليك.`],
    store_transferred: ['تم نقل الملكية', `انتقلت ملكية ${store} إلى المالك الجديد.`],
    staff_invited: ['دعوة للعمل في متجر', `وصلتك دعوة للانضمام إلى موظفي ${store}.`],
    staff_removed: ['انتهى عملك في متجر', `لم تعد من موظفي ${store}.`],
    product_hidden: ['أخفت الإدارة أحد منتجاتك', `لا يظهر المنتج «${product}» للمشترين.`],
    review_received: ['تقييم جديد', `وصلك تقييم للمنتج «${product}».`],
    review_replied: ['ردّ المتجر على تقييمك', `وصلك ردّ من ${store} على تقييمك لمنتج ${product}.`],
    application_received: ['طلب انضمام جديد', `طلب من «${store}» ينتظر قرار الإدارة.`],
  };
}

function createEnglishTexts({ store, order, total, product }: TemplateValues): Templates {
  return {
    order_confirmed: [`Order ${order} is confirmed`, `${store} is preparing your order.`],
    order_shipped: [`Order ${order} is on its way`, `Have ${total} ready in cash.`],
    order_delivered: [`Order ${order} was delivered`, `Review what you bought from ${store} to help others.`],
    order_rejected: [`Order ${order} was rejected`, 'Open the order to see why. You owe nothing.'],
    order_cancelled: [`Order ${order} was cancelled`, `We have told ${store}. You owe nothing.`],
    order_undelivered: [
      `Order ${order} could not be delivered`,
      'Open the order to see why, or to order again.',
    ],
    store_order_placed: [`New order ${order}`, `An order of ${total} is waiting for ${store} to confirm it.`],
    store_order_cancelled: [`The buyer cancelled order ${order}`, `Its items are back in stock at ${store}.`],
    store_order_ended: [`Nahar ended order ${order}`, `Its items are back in stock at ${store}.`],
    store_approved: ['Your store is approved', `Buyers can now see ${store}.`],
    store_rejected: [
      'Your application needs changes',
      `Correct the application for ${store} and send it again.`,
    ],
    store_suspended: ['Your store is suspended', `Buyers cannot see ${store} for now.`],
    store_reinstated: ['Your store is back', `Buyers can see ${store} again.`],
    store_verified: ['Your store is verified', `The badge now shows beside ${store}.`],
    store_unverified: ['The verified badge was removed', `${store} no longer carries the badge.`],
    store_transfer_offered: [
      'A store is offered to you',
      `The owner of ${store} wants to transfer it to you.`,
    ],
    store_transferred: ['The store was transferred', `${store} now belongs to its new owner.`],
    staff_invited: ['An invitation to work at a store', `${store} invites you to join its staff.`],
    staff_removed: ['You no longer work at a store', `You were removed from the staff of ${store}.`],
    product_hidden: ['Nahar hid one of your products', `Buyers cannot see ${product}.`],
    review_received: ['A new review', `A buyer reviewed ${product}.`],
    review_replied: ['The store replied to your review', `${store} replied to your review of ${product}.`],
    application_received: ['A new store application', `${store} is waiting for a decision.`],
  };
}

const TEXT_FACTORIES = { ar: createArabicTexts, en: createEnglishTexts };
const REASON_LABEL = { ar: 'السبب:', en: 'Reason:' };

/** The text of a notification, for the inbox, the banner and push alike. */
export function describeNotification(
  { type, params }: Pick<AppNotification, 'type' | 'params'>,
  language: Language,
): { title: string; body: string } {
  const [title, body] = TEXT_FACTORIES[language]({
    store: isolateText(params.storeName),
    order: String(params.orderNumber),
    total: formatIqd(params.totalIqd ?? 0, language),
    product: isolateText(params.productTitle ?? ''),
  })[type];
  return {
    title,
    body: params.reason ? `${body} ${REASON_LABEL[language]} ${isolateText(params.reason)}` : body,
  };
}
