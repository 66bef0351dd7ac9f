import { ERROR_STATUS, type ErrorCode, type ErrorDetails } from '@nahar/shared/api/errors';
import { INVALID_PHOTO_ERROR } from '@nahar/shared/media/invalid-photo-error';
import { formatNumber } from '@nahar/shared/text/numbers';
import { useCallback } from 'react';
import { defineTranslations } from './defineTranslations';

const useErrorText = defineTranslations('errors', {
  en: {
    network: 'Nahar could not be reached. Check your connection and try again.',
    invalid_input: 'Some details are not valid. Check them and try again.',
    wrong_code: 'The code is wrong or has expired.',
    invalidPhoto: 'This file is not a photo that we can read. Choose a JPEG, PNG or WebP.',
    unauthenticated: 'Sign in to continue.',
    forbidden: 'You do not have permission for this.',
    ordering_blocked: 'Ordering is suspended for your account. Contact Nahar support.',
    not_found: 'This is no longer available, or the link is wrong.',
    out_of_stock: 'There is not enough in stock.',
    area_not_served: 'This store does not deliver to your governorate',
    price_changed: 'The price has changed. Review the new total.',
    product_unavailable: 'This product is no longer on sale.',
    key_reused: 'This order was already sent. Check your orders before trying again.',
    invalid_move: 'The status has just changed, so this is no longer possible.',
    already_reviewed: 'You have already reviewed this product on this order.',
    already_replied: 'This review already has a reply.',
    already_member: 'This number is already on the team or invited.',
    not_delivered: 'You can review once the order is delivered.',
    owns_store: 'This account owns a store. It must be closed or transferred first.',
    open_orders: 'The store has open orders. Finish them first.',
    sku_taken: 'Another of your products has this item code.',
    too_large: 'This is larger than allowed.',
    rate_limited: 'Too many attempts.',
    internal: 'Something went wrong. Try again.',
    sms_unavailable: 'The text message could not be sent. Try again shortly.',
    storage_unavailable: 'The file could not be saved. Try again shortly.',
    unavailable: 'Nahar is unavailable right now. Try again shortly.',
    retryLater: 'Try again shortly.',
    retrySeconds_one: 'Try again in 1 second.',
    retrySeconds_other: 'Try again in {{count}} seconds.',
    retryMinutes_one: 'Try again in 1 minute.',
    retryMinutes_other: 'Try again in {{count}} minutes.',
    retryHours_one: 'Try again in 1 hour.',
    retryHours_other: 'Try again in {{count}} hours.',
    maxMegabytes: 'The size limit is {{max}} MB.',
    maxMegapixels: 'A photo may have at most {{max}} megapixels.',
    maxPendingOrders: 'You have reached the limit of pending orders ({{max}}). Wait for a store to answer.',
    maxCount: 'This is over the limit of {{max}}.',
  },
  ar: {
    network: 'تعذّر الوصول إلى نهار. تأكد من الإنترنت وأعد المحاولة.',
    invalid_input: 'بعض البيانات غير صحيحة. راجعها وأعد المحاولة.',
    wrong_code: 'الرمز غير صحيح أو انتهت صلاحيته.',
    invalidPhoto: 'هذا الملف ليس صورة يمكن قراءتها. اختر صورة بصيغة JPEG أو PNG أو WebP.',
    unauthenticated: 'سجّل الدخول للمتابعة.',
    forbidden: 'ليست لديك صلاحية لذلك.',
    ordering_blocked: 'الطلب موقوف على حسابك. راسل دعم نهار.',
    not_found: 'لم يعد هذا متاحاً، أو أن الرابط غير صحيح.',
    out_of_stock: 'الكمية المتوفرة لا تكفي.',
    area_not_served: 'هذا المتجر لا يوصّل إلى محافظتك',
    price_changed: 'تغيّر السعر. راجع المجموع الجديد.',
    product_unavailable: 'هذا المنتج لم يعد معروضاً للبيع.',
    key_reused: 'أُرسل هذا الطلب من قبل. راجع طلباتك قبل إعادة المحاولة.',
    invalid_move: 'تغيّرت الحالة قبل قليل، ولم يعد هذا الإجراء ممكناً.',
    already_reviewed: 'سبق أن قيّمت هذا المنتج في هذا الطلب.',
    already_replied: 'سبق الرد على هذا التقييم.',
    already_member: 'هذا الرقم ضمن الفريق أو مدعوّ إليه.',
    not_delivered: 'يمكنك التقييم بعد استلام الطلب.',
    owns_store: 'هذا الحساب يملك متجراً. يجب إغلاقه أو نقل ملكيته أولاً.',
    open_orders: 'لدى المتجر طلبات جارية. أكملها أولاً.',
    sku_taken: 'رمز الصنف هذا مستخدم لمنتج آخر في متجرك.',
    too_large: 'الحجم أكبر من المسموح.',
    rate_limited: 'المحاولات كثيرة.',
    internal: 'حدث خلل. أعد المحاولة.',
    sms_unavailable: 'تعذّر إرسال الرسالة النصية. أعد المحاولة بعد قليل.',
    storage_unavailable: 'تعذّر حفظ الملف. أعد المحاولة بعد قليل.',
    unavailable: 'نهار غير متاح الآن. أعد المحاولة بعد قليل.',
    retryLater: 'أعد المحاولة بعد قليل.',
    retrySeconds_zero: 'أعد المحاولة الآن.',
    retrySeconds_one: 'أعد المحاولة بعد ثانية.',
    retrySeconds_two: 'أعد المحاولة بعد ثانيتين.',
    retrySeconds_few: 'أعد المحاولة بعد {{count}} ثوانٍ.',
    retrySeconds_many: 'أعد المحاولة بعد {{count}} ثانية.',
    retrySeconds_other: 'أعد المحاولة بعد {{count}} ثانية.',
    retryMinutes_zero: 'أعد المحاولة الآن.',
    retryMinutes_one: 'أعد المحاولة بعد دقيقة.',
    retryMinutes_two: 'أعد المحاولة بعد دقيقتين.',
    retryMinutes_few: 'أعد المحاولة بعد {{count}} دقائق.',
    retryMinutes_many: 'أعد المحاولة بعد {{count}} دقيقة.',
    retryMinutes_other: 'أعد المحاولة بعد {{count}} دقيقة.',
    retryHours_zero: 'أعد المحاولة الآن.',
    retryHours_one: 'أعد المحاولة بعد ساعة.',
    retryHours_two: 'أعد المحاولة بعد ساعتين.',
    retryHours_few: 'أعد المحاولة بعد {{count}} ساعات.',
    retryHours_many: 'أعد المحاولة بعد {{count}} ساعة.',
    retryHours_other: 'أعد المحاولة بعد {{count}} ساعة.',
    maxMegabytes: 'الحد الأعلى للحجم {{max}} ميغابايت.',
    maxMegapixels: 'الحد الأعلى لدقة الصورة {{max}} ميغابكسل.',
    maxPendingOrders: 'وصلت إلى حد الطلبات قيد الانتظار ({{max}}). انتظر رد أحد المتاجر.',
    maxCount: 'تجاوزت الحد المسموح، وهو {{max}}.',
  },
});

type ErrorText = ReturnType<typeof useErrorText>;

interface RequestError {
  code: ErrorCode | 'network';
  details?: ErrorDetails;
}

const KNOWN_CODES: unknown[] = [...Object.keys(ERROR_STATUS), 'network'];
const BYTES_PER_MEGABYTE = 1024 * 1024;
const PIXELS_PER_MEGAPIXEL = 1_000_000;

export function isRequestError(error: unknown): error is RequestError {
  return typeof error === 'object' && error !== null && 'code' in error && KNOWN_CODES.includes(error.code);
}

function describeRetryDelay(t: ErrorText, seconds: number | undefined): string {
  if (!seconds) return t('retryLater');
  if (seconds < 60) return t('retrySeconds', { count: Math.ceil(seconds) });
  if (seconds < 3600) return t('retryMinutes', { count: Math.ceil(seconds / 60) });
  return t('retryHours', { count: Math.ceil(seconds / 3600) });
}

function describeLimit(t: ErrorText, limitName: string, max: number): string {
  if (/bytes/i.test(limitName)) return t('maxMegabytes', { max: formatNumber(max / BYTES_PER_MEGABYTE, 2) });
  if (/pixels/i.test(limitName)) return t('maxMegapixels', { max: max / PIXELS_PER_MEGAPIXEL });
  if (/pending/i.test(limitName)) return t('maxPendingOrders', { max });
  return t('maxCount', { max: formatNumber(max) });
}

function describeError(t: ErrorText, error: unknown): string {
  if (!isRequestError(error)) return t('internal');
  const { limit, max, retryAfterSeconds, reason } = error.details ?? {};
  if (reason === INVALID_PHOTO_ERROR.details.reason) return t('invalidPhoto');
  if (limit && max !== undefined && !retryAfterSeconds) return describeLimit(t, limit, max);
  if (error.code === 'rate_limited')
    return `${t('rate_limited')} ${describeRetryDelay(t, retryAfterSeconds)}`;
  return t(error.code);
}

/** Returns a function that translates a failed request. An unknown error gets the generic message. */
export function useErrorMessage(): (error: unknown) => string {
  const t = useErrorText();
  return useCallback((error) => describeError(t, error), [t]);
}
