import * as z from 'zod';
import { MARK_TYPES, OUTAGE_CAUSES } from '../route/walkEvents.js';
import { MAX_LATE_RECORD_COUNT } from '../walkRecords.js';
import { documentIdSchema, epochMsSchema } from './fields.js';

// The ranges are those that firestore.rules applies to a direct write.
const latSchema = z.number().min(-90).max(90);
const lngSchema = z.number().min(-180).max(180);
const recordShape = { seq: z.int().min(0).max(99_999_999), recordedAtMs: epochMsSchema };

const pointSchema = z.strictObject({
  ...recordShape,
  lat: latSchema,
  lng: lngSchema,
  accuracyM: z.number().min(0).max(50),
});

const walkEventSchema = z
  .strictObject({
    ...recordShape,
    type: z.enum([...MARK_TYPES, ...OUTAGE_CAUSES]),
    lat: latSchema.nullable(),
    lng: lngSchema.nullable(),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), 'lat and lng must both be null or numbers');

// The length is checked first, so that an oversized array is refused before its items are parsed.
const createRecordListSchema = (recordSchema) =>
  z.array(z.unknown()).max(MAX_LATE_RECORD_COUNT).pipe(z.array(recordSchema)).default([]);

export const startWalkSchema = z.strictObject({ bookingId: documentIdSchema, deviceId: documentIdSchema });

/** Without `endedAtMs`, the walk ends at the time of the request. */
export const endWalkSchema = z.strictObject({
  bookingId: documentIdSchema,
  endedAtMs: epochMsSchema.nullish(),
});

export const uploadLatePointsSchema = startWalkSchema.extend({
  points: createRecordListSchema(pointSchema),
  walkEvents: createRecordListSchema(walkEventSchema),
});
