import moment from 'moment';

export const MILLISECONDS_PER_MINUTE = 60_000;
const DEFAULT_DURATION_HOURS = 1;

const withTimeOfDay = (day, time) => {
  const clock = moment(time);
  return moment(day).set({
    hour: clock.hour(),
    minute: clock.minute(),
    second: 0,
    millisecond: 0,
  });
};

// A local time occurs twice when daylight saving ends. Intervals count from the
// end of a spray, so the second occurrence is the safe one.
const getLastOccurrence = time => {
  const hourLater = time.clone().add(1, 'hour');
  return hourLater.hour() === time.hour() ? hourLater : time;
};

const createTimes = (day, startTime, endTime) => {
  const start = withTimeOfDay(day, startTime);
  const sameDayEnd = getLastOccurrence(withTimeOfDay(day, endTime));
  const end = sameDayEnd.isBefore(start)
    ? getLastOccurrence(withTimeOfDay(moment(day).add(1, 'day'), endTime))
    : sameDayEnd;
  return { startedAt: start.toISOString(), endedAt: end.toISOString() };
};

export const roundUpToMinute = time =>
  Math.ceil(time / MILLISECONDS_PER_MINUTE) * MILLISECONDS_PER_MINUTE;

/** Returns `{ startedAt, endedAt }` for a spray that has just finished. */
export const getDefaultTimes = now => {
  const end = moment(roundUpToMinute(now));
  const start = moment.max(
    end.clone().subtract(DEFAULT_DURATION_HOURS, 'hours'),
    moment(now).startOf('day'),
  );
  return { startedAt: start.toISOString(), endedAt: end.toISOString() };
};

/** Moves the spray to the local date of `day` and keeps its times of day. */
export const setSprayDate = ({ startedAt, endedAt }, day) =>
  createTimes(day, startedAt, endedAt);

/** An end time of day before the start falls on the next day. */
export const setStartTime = ({ startedAt, endedAt }, time) =>
  createTimes(startedAt, time, endedAt);

export const setEndTime = ({ startedAt }, time) =>
  createTimes(startedAt, startedAt, time);

export const isOvernight = ({ startedAt, endedAt }) =>
  !moment(startedAt).isSame(endedAt, 'day');

export const isFutureDate = ({ startedAt }, now) =>
  moment(startedAt).isAfter(now, 'day');
