import { execFileSync } from 'node:child_process';
import fs from 'node:fs';

const DAY_KEY_SOURCE = fs.readFileSync(require.resolve('../../src/shared/lib/dayKey'), 'utf8');

/**
 * Evaluates `expression` in the scope of dayKey.js. It uses a child process, because a Jest worker
 * cannot change its time zone or locale.
 */
function evaluateWithEnvironment(environment, expression) {
  const output = execFileSync(process.execPath, ['--input-type=module'], {
    // Node's ES module resolver needs the file extension that Metro infers.
    input: `${DAY_KEY_SOURCE.replace('plugin/utc', 'plugin/utc.js')}; console.log(JSON.stringify(${expression}))`,
    env: { ...process.env, ...environment },
  });
  return JSON.parse(output);
}

test.each(['Pacific/Kiritimati', 'Asia/Kathmandu', 'UTC', 'Pacific/Pago_Pago'])(
  'all of 2027-01-10 is day 740 in %s',
  (timeZone) => {
    const dayNumbers = evaluateWithEnvironment(
      { TZ: timeZone },
      `['2027-01-10T00:00', '2027-01-10T23:59'].map((time) => getDayNumber(getDayKey(new Date(time))))`,
    );

    expect(dayNumbers).toEqual([740, 740]);
  },
);

test('the day number advances at the end of the 23-hour day in New York', () => {
  const dayNumbers = evaluateWithEnvironment(
    { TZ: 'America/New_York' },
    `['2027-03-14T23:59', '2027-03-15T00:01'].map((time) => getDayNumber(getDayKey(new Date(time))))`,
  );

  expect(dayNumbers).toEqual([803, 804]);
});

test('days stay consecutive across the midnight that Cairo skips', () => {
  const dayCounts = evaluateWithEnvironment(
    { TZ: 'Africa/Cairo' },
    `[countDaysBetween('2027-04-29', '2027-04-30'), countDaysBetween('2027-04-30', '2027-05-01')]`,
  );

  expect(dayCounts).toEqual([1, 1]);
});

test.each(['ar_EG', 'fa_IR', 'th_TH'])(
  'the key is ASCII and Gregorian in the %s locale',
  (locale) => {
    const dayKey = evaluateWithEnvironment(
      { LC_ALL: `${locale}.UTF-8` },
      'getDayKey(new Date(2027, 0, 10))',
    );

    expect(dayKey).toBe('2027-01-10');
  },
);
