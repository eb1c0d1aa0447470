import { screen } from '@testing-library/react-native';
import {
  createAnsweredRecord,
  createCompletedRecord,
  createOpenedRecord,
  createRevivedRecord,
} from '../../dev/scenarios/sampleRecords';
import { launchApp } from '../support/launchApp';
import { swipeHorizontally } from '../support/swipe';
import { getButton, pressButton } from '../support/userActions';

const RECORDS = [
  createCompletedRecord('2026-12-30', { wrongCheckCount: 3 }),
  createCompletedRecord('2027-01-04', { isQuizCorrect: false, wrongCheckCount: 1 }),
  createRevivedRecord('2027-01-05'),
  createCompletedRecord('2027-01-06', { wrongCheckCount: 1 }),
  createOpenedRecord('2027-01-07'),
  createAnsweredRecord('2027-01-08'),
];

async function openHistory(options) {
  await launchApp({ records: RECORDS, ...options });
  await pressButton('History');
}

test('the week strip shows the status of the last seven days', async () => {
  await launchApp({ records: RECORDS });

  const statuses = screen
    .getAllByTestId(/^week-day-/)
    .map(({ props }) => props.testID.replace('week-day-', ''));

  expect(statuses).toEqual([
    'completed',
    'revived',
    'completed',
    'started',
    'started',
    'missed',
    'today',
  ]);
});

test('an empty history says what to do', async () => {
  await openHistory({ records: [] });

  expect(screen.getByText('Your calendar starts today')).toBeOnTheScreen();
});

test.each([
  'January 4, 2027, Copper, Completed',
  'January 5, 2027, Restored',
  'January 7, 2027, Arsenic, Started',
  'January 9, 2027, Missed',
  'January 11, 2027',
])('the calendar has the day "%s"', async (expectedLabel) => {
  await openHistory();

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('a day before the first record is blank, not missed', async () => {
  await openHistory();

  await pressButton('Previous month');

  expect(screen.getByTestId('calendar-day-2026-12-29')).toHaveAccessibleName('December 29, 2026');
});

test('the calendar ends at the current month', async () => {
  await openHistory();

  expect(getButton('Next month')).toBeDisabled();
});

test('the calendar starts at the month of the first record', async () => {
  await openHistory();

  await pressButton('Previous month');

  expect(getButton('Previous month')).toBeDisabled();
});

test('a swipe to the right shows the previous month', async () => {
  await openHistory();

  await swipeHorizontally('month-swipe', 120);

  expect(screen.getByText('December')).toBeOnTheScreen();
});

test.each([
  [1, 'SMTWTFS'],
  [2, 'MTWTFSS'],
  [7, 'SSMTWTF'],
  [null, 'MTWTFSS'],
])('a device firstWeekday of %s gives the columns %s', async (firstWeekday, expectedInitials) => {
  await openHistory({ getCalendars: () => [{ firstWeekday }] });

  expect(screen.getByTestId('weekday-initials', { includeHiddenElements: true })).toHaveTextContent(
    expectedInitials,
  );
});

test.each([
  'Days completed, 3',
  'Quiz accuracy, 75%',
  'Best streak, 2',
  'Solved on try 1 of 3, 0',
  'Solved on try 2 of 3, 2',
  'Not solved, 1',
])('the statistics include "%s"', async (expectedLabel) => {
  await openHistory();

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});
