import {
  createAnsweredRecord,
  createCompletedRecord,
  createOpenedRecord,
} from '../../dev/scenarios/sampleRecords';
import { delayMethod } from '../support/delayMethod';
import { createCompletedRun, readStoredData, TODAY_KEY } from '../support/records';
import { createDevice } from './createDevice';

const TODAY_RECORD_KEY = 'atomanac:day:2027-01-10';

async function launchDevice(records, { failsReads = false } = {}) {
  const device = createDevice(TODAY_KEY, records);
  device.storage.failsReads = failsReads;
  await device.launchStore();
  return device;
}

test('after a failed write, the next change writes every unsaved key in order', async () => {
  const device = await launchDevice([]);
  device.storage.failsWrites = true;
  device.completeToday();
  await device.syncStorage();
  device.storage.failsWrites = false;

  device.getState().openCard('2027-01-11');
  await jest.runAllTimersAsync();

  expect([...device.storage.values.keys()]).toEqual([
    TODAY_RECORD_KEY,
    'atomanac:collection',
    'atomanac:streak',
    'atomanac:day:2027-01-11',
  ]);
});

describe('after a failed read at launch', () => {
  async function answerQuizAfterRecovery(storedRecord) {
    const device = await launchDevice([storedRecord], { failsReads: true });
    device.storage.failsReads = false;
    device.getState().openCard(TODAY_KEY);
    device.getState().answerQuiz(TODAY_KEY, 3);
    await device.syncStorage();
    return readStoredData(device.storage, TODAY_RECORD_KEY);
  }

  test('the store runs as empty', async () => {
    const device = await launchDevice(createCompletedRun(5, '2027-01-09'), { failsReads: true });

    expect(device.getStreakView().displayed).toBe(0);
  });

  test('nothing is written while reads keep failing', async () => {
    const device = await launchDevice([], { failsReads: true });

    device.completeToday();
    await device.syncStorage();

    expect(device.storage.values.size).toBe(0);
  });

  test('the stored history joins the new day once a read succeeds', async () => {
    const device = await launchDevice(createCompletedRun(5, '2027-01-09'), { failsReads: true });
    device.storage.failsReads = false;

    device.completeToday();
    await device.syncStorage();

    expect(readStoredData(device.storage, 'atomanac:streak').current).toBe(6);
  });

  test.each([
    ['more', 1, createCompletedRecord],
    ['as many', 1, createAnsweredRecord],
    ['fewer', 3, createOpenedRecord],
  ])(
    'a stored record with %s finished steps gives quizChoice %i',
    async (_name, expectedChoice, createRecord) => {
      const record = await answerQuizAfterRecovery(createRecord(TODAY_KEY));

      expect(record.quizChoice).toBe(expectedChoice);
    },
  );
});

describe('a reset', () => {
  test('removes a write that was in progress', async () => {
    const device = await launchDevice([]);
    delayMethod(device.storage, 'setItem');
    device.completeToday();
    await jest.advanceTimersByTimeAsync(500);

    device.getState().resetProgress();
    await jest.runAllTimersAsync();

    expect(device.storage.values.size).toBe(0);
  });

  test('discards a read that was in progress', async () => {
    const device = await launchDevice(createCompletedRun(5, TODAY_KEY), { failsReads: true });
    device.storage.failsReads = false;
    delayMethod(device.storage, 'multiGet');
    device.syncStorage();
    await jest.advanceTimersByTimeAsync(500);

    device.getState().resetProgress();
    await jest.runAllTimersAsync();

    expect(device.getState().recordIndex).toEqual({});
  });

  test('that fails is retried before newer records are written', async () => {
    const device = await launchDevice(createCompletedRun(5, '2027-01-09'));
    device.storage.failsWrites = true;
    device.getState().resetProgress();
    await device.syncStorage();
    device.storage.failsWrites = false;

    device.getState().openCard(TODAY_KEY);
    await device.syncStorage();

    expect([...device.storage.values.keys()]).toEqual([TODAY_RECORD_KEY, 'atomanac:collection']);
  });
});
