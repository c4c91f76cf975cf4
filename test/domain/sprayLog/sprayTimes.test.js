import {
  getDefaultTimes,
  isFutureDate,
  isOvernight,
  setEndTime,
  setSprayDate,
  setStartTime,
} from '../../../src/domain/sprayLog/sprayTimes';

const createTimes = (start, end) => ({
  startedAt: new Date(start).toISOString(),
  endedAt: new Date(end).toISOString(),
});

const AFTERNOON = createTimes(
  '2026-06-10T14:00-04:00',
  '2026-06-10T15:00-04:00',
);
const NIGHT = createTimes('2026-06-10T22:00-04:00', '2026-06-11T01:00-04:00');

test('a new spray ends now, rounded up to the minute', () => {
  expect(getDefaultTimes(Date.parse('2026-06-10T14:59:10-04:00'))).toEqual(
    AFTERNOON,
  );
});

test('a new spray just after midnight is dated today', () => {
  expect(getDefaultTimes(Date.parse('2026-06-10T00:20-04:00'))).toEqual(
    createTimes('2026-06-10T00:00-04:00', '2026-06-10T00:20-04:00'),
  );
});

test('an end time before the start falls on the next day', () => {
  const started = setStartTime(AFTERNOON, new Date('2026-06-10T22:00-04:00'));
  const times = setEndTime(started, new Date('2026-06-10T01:00-04:00'));

  expect(times).toEqual(NIGHT);
  expect(isOvernight(times)).toBe(true);
});

test('an end time after the start returns to the same day', () => {
  expect(setEndTime(NIGHT, new Date('2026-06-11T23:00-04:00'))).toEqual(
    createTimes('2026-06-10T22:00-04:00', '2026-06-10T23:00-04:00'),
  );
});

test('a past date in standard time keeps the times of day', () => {
  expect(setSprayDate(NIGHT, new Date('2026-02-01T12:00-05:00'))).toEqual(
    createTimes('2026-02-01T22:00-05:00', '2026-02-02T01:00-05:00'),
  );
});

test('an end time that occurs twice is the second occurrence', () => {
  expect(setSprayDate(NIGHT, new Date('2026-10-31T12:00-04:00'))).toEqual(
    createTimes('2026-10-31T22:00-04:00', '2026-11-01T01:00-05:00'),
  );
});

test.each([
  ['2026-06-09T23:59-04:00', true],
  ['2026-06-10T00:00-04:00', false],
])('at %s, isFutureDate of June 10 is %s', (now, expected) => {
  expect(isFutureDate(AFTERNOON, Date.parse(now))).toBe(expected);
});
