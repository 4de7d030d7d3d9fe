import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import * as z from 'zod';

export const timeZoneSchema = z
  .string()
  .regex(/^[A-Za-z][\w+/-]{1,63}$/, { abort: true })
  .refine((timeZone) => !Number.isNaN(getTimezoneOffset(timeZone)), 'Choose a time zone.');

export const createProviderProfileInputSchema = z.strictObject({ timeZone: timeZoneSchema });
