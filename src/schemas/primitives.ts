import { z } from 'zod';

/** A calendar date without a zone, as `YYYY-MM-DD`. String order equals date order. */
export type LocalDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const idSchema = z.guid();
/** Epoch milliseconds, up to the end of year 9999. */
export const timestampSchema = z.int().min(0).max(253_402_300_799_999);
export const localDateSchema = z.iso.date();
export const timeHHmmSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
/** Minutes east of UTC: New York in winter is -300. */
export const utcOffsetMinutesSchema = z.int().min(-720).max(840);
export const percentSchema = z.int().min(0).max(100);
export const minuteCountSchema = z.int().min(0).max(1440);

export const MIN_LEVEL = 1;
export const MAX_LEVEL = 100;
export const levelSchema = z.int().min(MIN_LEVEL).max(MAX_LEVEL);

export const syncedRecordSchema = z.object({ id: idSchema, updatedAt: timestampSchema });
