import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/launchApp';
import {
  openReaction,
  openTab,
  pressButton,
  readCoefficients,
  setCoefficients,
} from '../support/userActions';

async function openGuide() {
  await launchApp();
  await openTab('Settings');
  await pressButton('How to balance');
}

async function goToLastStep() {
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Next');
}

test('a step changes the atom counts', async () => {
  await openGuide();
  expect(
    screen.getByLabelText('Carbon: 2 on the left, 1 on the right, not equal'),
  ).toBeOnTheScreen();

  await pressButton('Next');

  expect(screen.getByLabelText('Carbon: 2 on the left, 2 on the right, equal')).toBeOnTheScreen();
});

test('"Previous" returns to the earlier step', async () => {
  await openGuide();
  await pressButton('Next');

  await pressButton('Previous');

  expect(screen.getByText('Count the atoms')).toBeOnTheScreen();
});

test('the last step is balanced', async () => {
  await openGuide();

  await goToLastStep();

  expect(screen.getAllByLabelText(/on the right, equal$/)).toHaveLength(3);
});

test('the last step leads to practice', async () => {
  await openGuide();
  await goToLastStep();

  await pressButton('Practice');

  expect(screen.getByText('Level 5')).toBeOnTheScreen();
});

test('"Done" returns to the reaction as it was left', async () => {
  await openReaction();
  setCoefficients([1, 2, 1, 1]);
  await pressButton('How to balance');
  await goToLastStep();

  await pressButton('Done');

  expect(readCoefficients()).toEqual([1, 2, 1, 1]);
});
