import { sql, type RawBuilder } from 'kysely';

const MINUTE_MS = 60_000;
export const DAY_MINUTES = 24 * 60;

export function addMinutes(date: Date, minuteCount: number): Date {
  return new Date(date.getTime() + minuteCount * MINUTE_MS);
}

export function getDateDaysAgo(dayCount: number): Date {
  return addMinutes(new Date(), -dayCount * DAY_MINUTES);
}

/** Lists are ordered by id, so a row from the past needs an id from the same instant. */
export function createBackdatedColumns(date: Date): { id: RawBuilder<string>; createdAt: string } {
  const createdAt = date.toISOString();
  return { id: sql`generate_id(${createdAt})`, createdAt };
}
