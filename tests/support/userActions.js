import { fireEvent, screen } from '@testing-library/react-native';
import { createAnsweredRecord } from '../../dev/scenarios/sampleRecords';
import { advanceTime, launchApp } from './launchApp';
import { TODAY_ANSWER, TODAY_KEY } from './records';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export function pressButton(name) {
  return pressElement(getButton(name));
}

export function openTab(name) {
  return pressElement(screen.getByTestId(`tab-${name}`));
}

function chooseQuizOption(optionIndex) {
  return pressElement(screen.getByTestId(`quiz-option-${optionIndex}`));
}

/** Launches the app with today's quiz answered, opens the reaction and returns the services. */
export async function openReaction(options) {
  const services = await launchApp({ records: [createAnsweredRecord(TODAY_KEY)], ...options });
  await pressButton(/^Reaction/);
  return services;
}

export function readCoefficients() {
  return screen.getAllByRole('adjustable').map((stepper) => stepper.props['aria-valuenow']);
}

export function setCoefficients(coefficients) {
  readCoefficients().forEach((value, index) => {
    const delta = coefficients[index] - value;
    const testId = `coefficient-${delta > 0 ? 'increment' : 'decrement'}-${index}`;
    for (let tapCount = 0; tapCount < Math.abs(delta); tapCount += 1) {
      fireEvent.press(screen.getByTestId(testId));
    }
  });
}

export function checkCoefficients(coefficients) {
  setCoefficients(coefficients);
  return pressButton('Check');
}

/** Plays a day from Today up to the solved reaction. */
export async function playDay() {
  await pressButton(/^Element card/);
  await pressButton('Next: Quiz');
  await chooseQuizOption(1);
  await pressButton('Next: Reaction');
  await checkCoefficients(TODAY_ANSWER);
}

export async function playDayToResult() {
  await playDay();
  await pressButton('See result');
}

export async function setReminderSwitch(isOn) {
  fireEvent(screen.getByLabelText('Daily reminder'), 'valueChange', isOn);
  await advanceTime();
}

export async function resetRecords() {
  await openTab('Settings');
  await pressButton('Reset all records');
  await pressButton('Reset');
}
