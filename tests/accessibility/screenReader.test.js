import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createOpenedRecord } from '../../dev/scenarios/sampleRecords';
import { loadResources } from '../../src/content/localeResources';
import { describeSpecies } from '../../src/content/spokenNotation';
import { createI18n } from '../../src/shared/i18n/createI18n';
import { launchApp } from '../support/launchApp';
import { TODAY_ANSWER, TODAY_KEY } from '../support/records';
import { checkCoefficients, openReaction, openTab, pressButton } from '../support/userActions';

function getStepper(formulaLabel) {
  return screen.getByRole('adjustable', { name: `Coefficient: ${formulaLabel}` });
}

function performActions(formulaLabel, actionNames) {
  for (const actionName of actionNames) {
    fireEvent(getStepper(formulaLabel), 'accessibilityAction', { nativeEvent: { actionName } });
  }
}

test('a day can be completed through accessibility labels and actions alone', async () => {
  await launchApp();

  await pressButton('Element card, Ready, Iron');
  await pressButton('Next: Quiz');
  await pressButton('Fallen meteorites');
  await pressButton('Next: Reaction');
  performActions('Carbon Oxygen', ['increment', 'increment']);
  performActions('Iron', ['increment', 'increment', 'decrement']);
  performActions('Carbon Oxygen 2', ['increment', 'increment']);
  await pressButton('Check');
  await pressButton('See result');

  expect(screen.getByLabelText('Reaction, Solved on try 1 of 3')).toBeOnTheScreen();
});

test('a stepper exposes its value and range', async () => {
  await openReaction();

  performActions('Iron', ['increment']);

  expect(getStepper('Iron')).toHaveAccessibilityValue({ min: 1, max: 20, now: 2, text: '2' });
});

test('the equation is spoken with element names', async () => {
  await openReaction();

  performActions('Iron', ['increment']);

  expect(screen.getByTestId('equation')).toHaveAccessibleName(
    'Iron 2 Oxygen 3, plus Carbon Oxygen, gives 2 times Iron, plus Carbon Oxygen 2',
  );
});

test('CO and Co are spoken differently', () => {
  const { t } = createI18n(loadResources('en'));

  expect(describeSpecies(t, { atoms: { C: 1, O: 1 } })).toBe('Carbon Oxygen');
  expect(describeSpecies(t, { atoms: { Co: 1 } })).toBe('Cobalt');
});

test('a wrong quiz answer is announced with the correct one', async () => {
  await launchApp({ records: [createOpenedRecord(TODAY_KEY)] });
  await pressButton(/^Quiz/);

  await pressButton('Swamp deposits');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Not quite. Correct answer: Fallen meteorites',
  );
});

test.each([
  [[1, 2, 2, 2], 'Not balanced yet. 2 tries left'],
  [TODAY_ANSWER, 'Balanced!'],
])('checking %j announces "%s"', async (coefficients, expectedAnnouncement) => {
  await openReaction();

  await checkCoefficients(coefficients);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedAnnouncement);
});

test('a table cell is spoken with its name, number and state', async () => {
  await launchApp({ records: [createOpenedRecord('2025-02-17')] });

  await openTab('Collection');

  expect(screen.getByTestId('table-cell-No')).toHaveAccessibleName('Nobelium, 102, collected');
});
