// Walk records whose times are given in seconds after STARTED_AT.
import { METERS_PER_DEGREE } from '../../functions/domain/geo.js';

export const STARTED_AT = new Date('2027-03-02T15:00:00Z');

export const getTimeMs = (seconds) => STARTED_AT.getTime() + seconds * 1000;

export const getDate = (seconds) => new Date(getTimeMs(seconds));

/** Returns points on the prime meridian, `northM` meters from the equator. */
export const createPoints = (samples) =>
  samples.map(({ seconds, receivedSeconds = seconds, northM = 0 }, seq) => ({
    seq,
    lat: northM / METERS_PER_DEGREE,
    lng: 0,
    accuracyM: 8,
    recordedAt: getDate(seconds),
    receivedAt: getDate(receivedSeconds),
  }));

export const createEvent = (type, seconds) => ({ type, lat: 0, lng: 0, recordedAt: getDate(seconds) });

/** Returns a sample for `createPoints` every 5 s, from `startSeconds` through `endSeconds`. */
export const listSamples = (startSeconds, endSeconds, fields) =>
  Array.from({ length: (endSeconds - startSeconds) / 5 + 1 }, (_, index) => ({
    seconds: startSeconds + index * 5,
    ...fields,
  }));
