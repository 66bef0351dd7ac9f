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
import type { MomentInput } from 'moment';
import { useLanguage } from './LanguageProvider';

function createFormatters(language: Language) {
  return {
    number: formatNumber,
    phone: formatPhone,
    iqd: (amountIqd: number) => formatIqd(amountIqd, language),
    date: (instant: MomentInput) => formatDate(instant, language),
    weekdayDate: (instant: MomentInput) => formatWeekdayDate(instant, language),
    time: (instant: MomentInput) => formatTime(instant, language),
    relativeDay: (instant: MomentInput) => formatRelativeDay(instant, language),
    dateTime: (instant: MomentInput) => formatDateTime(instant, language),
    timeAgo: (instant: MomentInput) => formatTimeAgo(instant, language),
    governorate: (governorate: Governorate) => GOVERNORATE_NAMES[governorate][language],
    localized: (text: LocalizedText) => text[language],
    list: (items: readonly string[]) => items.join(language === 'ar' ? '، ' : ', '),
  };
}

const FORMATTERS = { ar: createFormatters('ar'), en: createFormatters('en') };

export function useFormat() {
  return FORMATTERS[useLanguage()];
}
