import { screen } from '@testing-library/react-native';
import {
  createAnsweredRecord,
  createCompletedRecord,
  createOpenedRecord,
} from '../../dev/scenarios/sampleRecords';
import { launchApp } from '../support/launchApp';
import { pressButton, pressElement } from '../support/userActions';

const PAST_DAY_KEY = '2027-01-10';
const QUIZ_EXPLANATION = /their iron is rich in nickel/;
const REACTION_EXPLANATION = /^In a blast furnace/;

async function openPastDay(createRecord) {
  await launchApp({ now: '2027-01-15T12:00', records: [createRecord(PAST_DAY_KEY)] });
  await pressButton('History');
  await pressElement(screen.getByLabelText(/^January 10, 2027/));
}

test('a completed day shows its card and both explanations', async () => {
  await openPastDay(createCompletedRecord);

  expect(screen.getByText('55.845')).toBeOnTheScreen();
  expect(screen.getByText(QUIZ_EXPLANATION)).toBeOnTheScreen();
  expect(screen.getByText(REACTION_EXPLANATION)).toBeOnTheScreen();
});

test('an unanswered quiz keeps its explanation hidden', async () => {
  await openPastDay(createOpenedRecord);

  expect(screen.getByText('You didn’t answer this quiz.')).toBeOnTheScreen();
  expect(screen.queryByText(QUIZ_EXPLANATION)).toBeNull();
});

test('an unfinished reaction keeps its explanation hidden', async () => {
  await openPastDay(createAnsweredRecord);

  expect(screen.getByText('You didn’t finish this reaction.')).toBeOnTheScreen();
  expect(screen.queryByText(REACTION_EXPLANATION)).toBeNull();
});

test('a past day is read-only', async () => {
  await openPastDay(createAnsweredRecord);

  expect(screen.getByRole('button', { disabled: false })).toHaveAccessibleName('Back');
});
