import moment, { type Moment, type MomentInput } from 'moment';
import type { Language } from '../language';
import { toBaghdadTime } from './baghdad-time';

const IRAQI_MONTHS = [
  'كانون الثاني',
  'شباط',
  'آذار',
  'نيسان',
  'أيار',
  'حزيران',
  'تموز',
  'آب',
  'أيلول',
  'تشرين الأول',
  'تشرين الثاني',
  'كانون الأول',
];
const ARABIC_WEEKDAYS = ['الأحد', 'الاثنين', 'الثلاثاء', 'الأربعاء', 'الخميس', 'الجمعة', 'السبت'];
const WEEK_FROM_SATURDAY = { dow: 6, doy: 12 };
const LOCALE_NAMES: Record<Language, string> = { ar: 'ar-iq', en: 'en-iq' };

function createArabicPlural(dual: string, few: string, many: string) {
  return (count: number) => (count === 2 ? dual : `${count} ${count <= 10 ? few : many}`);
}

moment.defineLocale(LOCALE_NAMES.ar, {
  months: IRAQI_MONTHS,
  monthsShort: IRAQI_MONTHS,
  weekdays: ARABIC_WEEKDAYS,
  weekdaysShort: ['أحد', 'اثنين', 'ثلاثاء', 'أربعاء', 'خميس', 'جمعة', 'سبت'],
  weekdaysMin: ['ح', 'ن', 'ث', 'ر', 'خ', 'ج', 'س'],
  week: WEEK_FROM_SATURDAY,
  meridiem: (hour) => (hour < 12 ? 'ص' : 'م'),
  calendar: { lastDay: '[أمس]', sameDay: '[اليوم]', nextDay: '[غداً]' },
  relativeTime: {
    future: 'بعد %s',
    past: 'قبل %s',
    s: 'لحظات',
    m: 'دقيقة',
    mm: createArabicPlural('دقيقتين', 'دقائق', 'دقيقة'),
    h: 'ساعة',
    hh: createArabicPlural('ساعتين', 'ساعات', 'ساعة'),
    d: 'يوم',
    dd: createArabicPlural('يومين', 'أيام', 'يوماً'),
    M: 'شهر',
    MM: createArabicPlural('شهرين', 'أشهر', 'شهراً'),
    y: 'سنة',
    yy: createArabicPlural('سنتين', 'سنوات', 'سنة'),
  },
});
moment.defineLocale(LOCALE_NAMES.en, {
  parentLocale: 'en',
  week: WEEK_FROM_SATURDAY,
  calendar: { lastDay: '[Yesterday]', sameDay: '[Today]', nextDay: '[Tomorrow]' },
});
// defineLocale also selects the locale globally.
moment.locale('en');

/** Returns an instant on Baghdad's clock with Iraqi month names and weeks that start on Saturday. */
export function toLocalizedTime(instant: MomentInput, language: Language): Moment {
  return toBaghdadTime(instant).locale(LOCALE_NAMES[language]);
}

/** `7 كانون الثاني 2027` */
export function formatDate(instant: MomentInput, language: Language): string {
  return toLocalizedTime(instant, language).format('D MMMM YYYY');
}

/** `الخميس 7 كانون الثاني` */
export function formatWeekdayDate(instant: MomentInput, language: Language): string {
  return toLocalizedTime(instant, language).format('dddd D MMMM');
}

/** `4:12 م` */
export function formatTime(instant: MomentInput, language: Language): string {
  return toLocalizedTime(instant, language).format('h:mm A');
}

/** Yesterday, today or tomorrow; otherwise the date, with its year unless that is the current one. */
export function formatRelativeDay(instant: MomentInput, language: Language, now?: MomentInput): string {
  const time = toLocalizedTime(instant, language);
  const reference = toBaghdadTime(now);
  const format = time.year() === reference.year() ? 'D MMMM' : 'D MMMM YYYY';
  return time.calendar(reference, { lastWeek: format, nextWeek: format, sameElse: format });
}

/** `أمس 4:12 م` or `Yesterday, 4:12 PM` */
export function formatDateTime(instant: MomentInput, language: Language, now?: MomentInput): string {
  const day = formatRelativeDay(instant, language, now);
  const time = formatTime(instant, language);
  if (language === 'en') return `${day}, ${time}`;
  const endsWithYear = /\d$/.test(day);
  return endsWithYear ? `${day}، ${time}` : `${day} ${time}`;
}

/** `قبل 3 دقائق`. An instant ahead of a slow device clock reads as just now. */
export function formatTimeAgo(instant: MomentInput, language: Language, now?: MomentInput): string {
  const time = toLocalizedTime(instant, language);
  return time.from(moment.max(time, toBaghdadTime(now)));
}
