import moment, { type Moment, type MomentInput } from 'moment';

/** Iraq has kept UTC+3 all year since 2008. */
const BAGHDAD_OFFSET_MINUTES = 180;

/** The API's format for a calendar day. */
export const DAY_FORMAT = 'YYYY-MM-DD';

/** Returns an instant (default: now) on Baghdad's clock. A `YYYY-MM-DD` day stays that day. */
export function toBaghdadTime(instant?: MomentInput): Moment {
  return moment.utc(instant).utcOffset(BAGHDAD_OFFSET_MINUTES);
}

export function getBaghdadDay(instant?: MomentInput): string {
  return toBaghdadTime(instant).format(DAY_FORMAT);
}

/** Returns the instant at which a `YYYY-MM-DD` day begins in Baghdad. */
export function getDayStart(day: string): Date {
  return toBaghdadTime(day).startOf('day').toDate();
}

export function addDays(day: string, dayCount: number): string {
  return toBaghdadTime(day).add(dayCount, 'days').format(DAY_FORMAT);
}

export function isDay(text: string): boolean {
  return /^[12]/.test(text) && moment.utc(text, DAY_FORMAT, true).isValid();
}
