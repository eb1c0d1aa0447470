import { fireEvent, screen } from '@testing-library/react-native';
import { createOpenedRecord } from '../../dev/scenarios/sampleRecords';
import { advanceTime, launchApp } from '../support/launchApp';
import { createCompletedRun, TODAY_KEY } from '../support/records';
import { openTab, pressButton, pressElement } from '../support/userActions';

const IRON_RECORDS = [createOpenedRecord(TODAY_KEY)];

async function openCollection(records) {
  await launchApp({ records });
  await openTab('Collection');
}

function getCell(symbol) {
  return screen.getByTestId(`table-cell-${symbol}`);
}

async function typeQuery(query) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime();
}

test('an empty collection says what to do', async () => {
  await openCollection([]);

  expect(screen.getByText('Open today’s card to collect your first element.')).toBeOnTheScreen();
});

test('the table has a cell for each element', async () => {
  await openCollection([]);

  expect(screen.getAllByTestId(/^table-cell-/)).toHaveLength(118);
});

test('a collected cell opens a card with only a back button', async () => {
  await openCollection(IRON_RECORDS);

  await pressElement(getCell('Fe'));

  expect(screen.getByText('55.845')).toBeOnTheScreen();
  expect(screen.getByRole('button')).toHaveAccessibleName('Back');
});

test('an uncollected cell says when its element next appears', async () => {
  await openCollection(IRON_RECORDS);

  await pressElement(getCell('Ti'));

  expect(screen.getByText('Not yet collected')).toBeOnTheScreen();
  expect(screen.getByText('Appears next on January 13, 2027')).toBeOnTheScreen();
});

test('the uncollected cell of today’s element points to the card', async () => {
  await openCollection([]);

  await pressElement(getCell('Fe'));

  expect(screen.getByText('Open today’s card to collect it.')).toBeOnTheScreen();
});

test('the toast disappears by itself', async () => {
  await openCollection([]);
  await pressElement(getCell('Ti'));

  await advanceTime(4000);

  expect(screen.queryByText('Not yet collected')).toBeNull();
});

test('today’s element is marked', async () => {
  await openCollection([]);

  expect(screen.getByHintText('Today’s element')).toHaveTextContent('Fe');
});

test('zooming gives 44 pt cells', async () => {
  await openCollection([]);

  await pressButton('Zoom in');

  expect(getCell('Fe')).toHaveStyle({ width: 44, height: 44 });
});

test('each category shows its progress', async () => {
  await openCollection(IRON_RECORDS);

  expect(screen.getByLabelText('Transition metals, Elements collected: 1 of 38')).toHaveTextContent(
    /1 \/ 38/,
  );
});

test('a category tile opens its card', async () => {
  await openCollection(IRON_RECORDS);

  await pressElement(screen.getByTestId('collected-tile-Fe'));

  expect(screen.getByText('55.845')).toBeOnTheScreen();
});

test('a complete collection is celebrated', async () => {
  await openCollection(createCompletedRun(118, TODAY_KEY));

  expect(screen.getByText('You collected all 118 elements!')).toBeOnTheScreen();
});

test('search finds a collected element', async () => {
  await openCollection(IRON_RECORDS);

  await typeQuery(' IRO ');

  expect(screen.getByText('26 · Transition metal')).toBeOnTheScreen();
});

test('search does not find an uncollected element', async () => {
  await openCollection(IRON_RECORDS);

  await typeQuery('gold');

  expect(screen.getByText('No match in your collection')).toBeOnTheScreen();
});

test('closing search brings the table back', async () => {
  await openCollection(IRON_RECORDS);
  await typeQuery('iron');

  await pressButton('Close search');

  expect(getCell('Fe')).toBeOnTheScreen();
});
