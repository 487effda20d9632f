import { addDays, formatISO, parseISO } from 'date-fns';
import { compareText } from '../text/fold';

/** Local time with its offset: `2026-05-12T23:30:00+02:00`. */
export type Stamp = string;
/** A date with no zone: `2026-05-12`. */
export type Day = string;
/** `2026-05`. */
export type Month = string;
/** `23:30`. */
export type ClockTime = string;

// A stamp's day and time are the ones written in it, wherever the phone is now.
export const dayOf = (stamp: Stamp): Day => stamp.slice(0, 10);
export const monthOf = (when: Stamp | Day): Month => when.slice(0, 7);
export const yearOf = (when: Stamp | Day | Month): number =>
  Number(when.slice(0, 4));
export const clockTimeOf = (stamp: Stamp): ClockTime => stamp.slice(11, 16);

export const instantOf = (stamp: Stamp): number => Date.parse(stamp);

/** Orders by instant, and parses only stamps that are written differently. */
export const compareStamps = (a: Stamp, b: Stamp): number =>
  a.length === b.length && a.endsWith(b.slice(19))
    ? compareText(a, b)
    : instantOf(a) - instantOf(b);

export const toStamp = (date: Date): Stamp =>
  formatISO(date).replace('Z', '+00:00');

export const toDay = (date: Date): Day => dayOf(toStamp(date));

/** In the phone's zone. Noon is the default because no clock change skips it. */
export const toDate = (day: Day, time: ClockTime = '12:00'): Date =>
  parseISO(`${day}T${time}`);

/** That very clock time, with the offset that the phone's zone had then. */
export const stampAt = (day: Day, time: ClockTime): Stamp =>
  `${day}T${time}:00${toStamp(toDate(day, time)).slice(19)}`;

export const shiftDay = (day: Day, days: number): Day =>
  toDay(addDays(toDate(day), days));
