import { formatNumber } from '@nahar/shared/text/numbers';
import { decodeIssue } from '@nahar/shared/validation/issues';
import { useCallback } from 'react';
import { defineTranslations } from './defineTranslations';

const useIssueText = defineTranslations('issues', {
  en: {
    required: 'This is required.',
    invalid: 'This value is not valid.',
    not_number: 'Enter a number.',
    not_integer: 'Enter a whole number.',
    fractional_dinars: 'Enter whole dinars, with no fraction.',
    min: 'The minimum is {{limit}}.',
    max: 'The maximum is {{limit}}.',
    positive: 'Enter a number above zero.',
    min_length_one: 'Enter at least 1 character.',
    min_length_other: 'Enter at least {{count}} characters.',
    max_length_one: 'Use at most 1 character.',
    max_length_other: 'Use at most {{count}} characters.',
    min_items: 'Choose at least {{limit}}.',
    max_items: 'No more than {{limit}} are allowed.',
    duplicate: 'This appears more than once.',
    phone_invalid: 'Enter an 11-digit mobile number that starts with 07.',
    phone_not_iraq: 'Enter an Iraqi number. It starts with 07.',
    phone_not_mobile: 'Enter a mobile number, not a landline.',
    code_length: 'Enter all six digits of the code.',
    not_date: 'Enter a valid date.',
    date_in_past: 'Choose today or a later day.',
    date_order: 'The end date is before the start date.',
    max_years: 'Choose a period of at most {{limit}} years.',
  },
  ar: {
    required: 'هذا الحقل مطلوب.',
    invalid: 'هذه القيمة غير صحيحة.',
    not_number: 'اكتب رقماً.',
    not_integer: 'اكتب عدداً صحيحاً بلا كسور.',
    fractional_dinars: 'اكتب المبلغ بالدينار بلا كسور.',
    min: 'الحد الأدنى {{limit}}.',
    max: 'الحد الأعلى {{limit}}.',
    positive: 'اكتب رقماً أكبر من صفر.',
    min_length_zero: 'هذا الحقل مطلوب.',
    min_length_one: 'اكتب حرفاً واحداً على الأقل.',
    min_length_two: 'اكتب حرفين على الأقل.',
    min_length_few: 'اكتب {{count}} أحرف على الأقل.',
    min_length_many: 'اكتب {{count}} حرفاً على الأقل.',
    min_length_other: 'اكتب {{count}} حرف على الأقل.',
    max_length_zero: 'اترك هذا الحقل فارغاً.',
    max_length_one: 'الحد الأعلى حرف واحد.',
    max_length_two: 'الحد الأعلى حرفان.',
    max_length_few: 'الحد الأعلى {{count}} أحرف.',
    max_length_many: 'الحد الأعلى {{count}} حرفاً.',
    max_length_other: 'الحد الأعلى {{count}} حرف.',
    min_items: 'اختر {{limit}} على الأقل.',
    max_items: 'لا يمكن أن يزيد العدد على {{limit}}.',
    duplicate: 'هذه القيمة مكرّرة.',
    phone_invalid: 'اكتب رقم هاتف من 11 رقماً يبدأ بـ 07.',
    phone_not_iraq: 'اكتب رقماً عراقياً يبدأ بـ 07.',
    phone_not_mobile: 'اكتب رقم هاتف محمول، لا رقم هاتف أرضي.',
    code_length: 'اكتب أرقام الرمز الستة.',
    not_date: 'اكتب تاريخاً صحيحاً.',
    date_in_past: 'اختر اليوم أو يوماً بعده.',
    date_order: 'تاريخ النهاية يسبق تاريخ البداية.',
    max_years: 'اختر مدة لا تزيد على {{limit}} سنوات.',
  },
});

/** Returns a function that translates an encoded validation issue, such as `max_length:200`. */
export function useIssueMessage(): (encodedIssue: string) => string {
  const t = useIssueText();
  return useCallback(
    (encodedIssue) => {
      const { code, limit = 0 } = decodeIssue(encodedIssue);
      return t(code, { count: limit, limit: formatNumber(limit, 2) });
    },
    [t],
  );
}
