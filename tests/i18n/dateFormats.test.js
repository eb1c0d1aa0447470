import { createDateFormats } from '../../src/shared/i18n/createDateFormats';

test.each([
  ['en-US', 'January 10, 2027'],
  ['en-GB', '10 January 2027'],
  ['ar-EG', '10 يناير 2027'],
  ['fa-IR', '10 ژانویهٔ 2027'],
])('%s formats a Gregorian date in ASCII digits', (formatTag, expectedText) => {
  expect(createDateFormats(formatTag).formatFullDate('2027-01-10')).toBe(expectedText);
});

test('Thai dates do not use the Buddhist year', () => {
  expect(createDateFormats('th-TH').formatFullDate('2027-01-10')).toContain('2027');
});

test('a month key is not shifted by a time zone west of UTC', () => {
  expect(createDateFormats('en-US').formatMonth('2027-01')).toBe('January');
});
