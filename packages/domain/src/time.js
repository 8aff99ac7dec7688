import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MINUTES = 24 * 60;

/** Keys of a venue's `hours`, Monday first. */
export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

// Korea has no daylight saving. A fixed shift is right on every engine; dayjs.tz() is not on Hermes.
const KOREA_OFFSET_MS = 9 * HOUR_MS;

/** @param {Date|string|number} instant */
export const toMs = (instant) => (typeof instant === 'string' ? Date.parse(instant) : +instant);

/** @param {Date|string|number} instant */
export const toIso = (instant) => new Date(instant).toISOString();

/**
 * A dayjs whose fields read as a Korean wall clock. For display only: its epoch value is shifted.
 * @param {Date|string|number} instant
 */
export const koreanClock = (instant) => dayjs.utc(toMs(instant) + KOREA_OFFSET_MS);

/** The instant's Korean date, `YYYY-MM-DD`. */
export const koreanDate = (instant) => toIso(toMs(instant) + KOREA_OFFSET_MS).slice(0, 10);

/** The instant's Korean month, `YYYY-MM`. */
export const koreanMonth = (instant) => koreanDate(instant).slice(0, 7);

/** The instant's Korean time of day, `HH:mm`. */
export const koreanTime = (instant) => toIso(toMs(instant) + KOREA_OFFSET_MS).slice(11, 16);

/**
 * Epoch milliseconds of a Korean date's midnight, plus some minutes.
 * @param {string} date `YYYY-MM-DD`
 */
export const koreanInstant = (date, minutes = 0) =>
  Date.parse(date) - KOREA_OFFSET_MS + minutes * MINUTE_MS;

/** @param {string} date `YYYY-MM-DD` */
export const addDays = (date, days) => toIso(Date.parse(date) + days * DAY_MS).slice(0, 10);

/** Epoch milliseconds of an instant plus some minutes. */
export const addMinutes = (instant, minutes) => toMs(instant) + minutes * MINUTE_MS;

/** The date's key in `WEEKDAYS`. */
export const weekdayOf = (date) => WEEKDAYS[(new Date(date).getUTCDay() + 6) % 7];

/** Minutes since midnight of an `HH:mm`; `24:00` is 1440. */
export const parseTimeOfDay = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** `HH:mm` of minutes since midnight, wrapping into the next day. */
export const formatTimeOfDay = (minutes) => toIso(minutes * MINUTE_MS).slice(11, 16);
