import { WEEKDAYS } from '../../src/time.js';

/** Epoch milliseconds of a Korean wall-clock time such as `2027-01-08 14:00`. */
export const kst = (time) => Date.parse(`${time.replace(' ', 'T')}+09:00`);

export const everyDay = (open, close) =>
  Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, [open, close]]));

export const rate = (dayType, fromTime, toTime, pricePer30Min) => ({
  dayType,
  fromTime,
  toTime,
  pricePer30Min,
});

/** Open 10:00–22:00. Weekdays cost 6,000 a half-hour, and 8,000 from 18:00 to 06:00; weekends 9,000. */
export const venueWith = (fields) => ({
  hours: everyDay('10:00', '22:00'),
  closures: [],
  holidays: {},
  holidayRates: false,
  rates: [
    rate('weekday', '06:00', '18:00', 6000),
    rate('weekday', '18:00', '06:00', 8000),
    rate('weekend', '00:00', '24:00', 9000),
  ],
  ...fields,
});
