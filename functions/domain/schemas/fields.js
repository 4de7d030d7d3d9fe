// Field schemas shared by forms and callables. Their messages are shown to users.
// Every schema accepts its own output, because a form's output is validated again by the server.
import * as z from 'zod';
import { normalizeCity } from '../city.js';
import { LIMITS } from '../limits.js';

const createLengthMessage = (maxLength) => `Use ${maxLength.toLocaleString('en-US')} characters or fewer.`;

const createTextSchema = (maxLength) => z.string().trim().max(maxLength, createLengthMessage(maxLength));

export const createRequiredTextSchema = (maxLength, emptyMessage) =>
  createTextSchema(maxLength).regex(/[^\s\p{C}]/u, emptyMessage);

/** Empty and missing values become null. */
export const createOptionalTextSchema = (maxLength) =>
  createTextSchema(maxLength)
    .nullish()
    .transform((text) => text || null);

export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** An instant, sent to callables as milliseconds since the epoch, up to the year 9999. */
export const epochMsSchema = z.int().min(0).max(253_402_300_799_999);

export const citySchema = createTextSchema(LIMITS.cityLength).refine(
  (city) => normalizeCity(city) !== '',
  'Enter your city.',
);

export const emptyInputSchema = z.strictObject({});

export const bookingIdInputSchema = z.strictObject({ bookingId: documentIdSchema });
