import {
  formatDate,
  formatDateTime,
  formatRelativeDay,
  formatTime,
  formatTimeAgo,
  formatWeekdayDate,
} from '@nahar/shared/dates/format-date';
import { GOVERNORATE_NAMES, type Governorate } from '@nahar/shared/geography/governorates';
import type { Language, LocalizedText } from '@nahar/shared/language';
import { formatIqd } from '@nahar/shared/money/iqd';
import { formatPhone } from '@nahar/shared/phone/format-phone';
import { formatNumber } from '@nahar/shared/text/numbers';
import { useLanguage } from './LanguageProvider';

type Instant = Parameters<typeof formatDate>[0];

function createFormatters(language: Language) {
  return {
    number: formatNumber,
    phone: formatPhone,
    iqd: (amountIqd: number) => formatIqd(amountIqd, language),
    date: (instant: Instant) => formatDate(instant, language),
    weekdayDate: (instant: Instant) => formatWeekdayDate(instant, language),
    time: (instant: Instant) => formatTime(instant, language),
    relativeDay: (instant: Instant) => formatRelativeDay(instant, language),
    dateTime: (instant: Instant) => formatDateTime(instant, language),
    timeAgo: (instant: Instant) => formatTimeAgo(instant, language),
    governorate: (governorate: Governorate) => GOVERNORATE_NAMES[governorate][language],
    localized: (text: LocalizedText) => text[language],
    list: (items: readonly string[]) => items.join(language === 'ar' ? '، ' : ', '),
  };
}

const FORMATTERS = { ar: createFormatters('ar'), en: createFormatters('en') };

export function useFormat() {
  return FORMATTERS[useLanguage()];
}
