import * as fc from 'fast-check';
import { countFinishedSteps } from '../../src/progress/lib/dayRecord';
import { listRecords } from '../../src/progress/lib/recordIndex';
import { addDaysToKey } from '../../src/shared/lib/dayKey';
import { createCompletedRun, TODAY_KEY } from '../support/records';
import { createDevice } from './createDevice';

const PROPERTY_OPTIONS = { seed: 740, numRuns: 120 };
const CORRUPT_TEXTS = [
  '',
  '{',
  'null',
  '7',
  '{"version":1}',
  '{"version":1,"data":{"completed":true}}',
  '{"version":1,"data":[null]}',
];

// Each action receives a random integer from 0 to 999.
const ACTIONS = {
  openCard: ({ getState }) => getState().openCard(getState().todayKey),
  answerQuiz: ({ getState }, randomInteger) =>
    getState().answerQuiz(getState().todayKey, randomInteger % 4),
  stepCoefficient: ({ getState }, randomInteger) =>
    getState().stepCoefficient(getState().todayKey, randomInteger % 2, (randomInteger % 50) - 20),
  checkReaction: ({ getState }) => getState().checkReaction(getState().todayKey),
  completeDay: (device) => device.completeToday(),
  reviveStreak: (device) => device.reviveYesterday(),
  shiftClock: (device, randomInteger) =>
    device.setDay(addDaysToKey(device.getState().todayKey, (randomInteger % 4) - 1)),
  jumpClock: (device, randomInteger) =>
    device.setDay(addDaysToKey(TODAY_KEY, 2 * randomInteger - 1000)),
  relaunchStore: (device) => device.launchStore(),
  setReadFault({ storage }, randomInteger) {
    storage.failsReads = randomInteger % 2 === 0;
  },
  setWriteFault({ storage }, randomInteger) {
    storage.failsWrites = randomInteger % 3 === 0;
  },
  corruptValue({ storage }, randomInteger) {
    const keys = [...storage.values.keys()];
    storage.values.set(
      keys[randomInteger % keys.length],
      CORRUPT_TEXTS[randomInteger % CORRUPT_TEXTS.length],
    );
  },
};

function createHistoryArbitrary(actionNames) {
  const actionArbitrary = fc.tuple(fc.constantFrom(...actionNames), fc.nat(999));
  return fc.array(actionArbitrary, { maxLength: 50, size: 'max' });
}

function listRecordFacts(record) {
  const stepFacts = Array.from(
    { length: countFinishedSteps(record) },
    (_, index) => `${record.dayKey} step ${index}`,
  );
  return record.revived ? [...stepFacts, `${record.dayKey} revived`] : stepFacts;
}

/** Describes progress as strings, so that a loss appears as a missing string. */
function listFacts(records, collection) {
  return [
    ...records.flatMap(listRecordFacts),
    ...collection.map((entry) => `element ${entry.atomicNumber}`),
  ];
}

function listMemoryFacts(device) {
  const { recordIndex, collection } = device.getState();
  return listFacts(listRecords(recordIndex), collection);
}

function listIntactStoredFacts({ storage }) {
  function readIntactValues(keyPrefix) {
    return [...storage.values]
      .filter(([key, text]) => key.startsWith(keyPrefix) && !CORRUPT_TEXTS.includes(text))
      .map(([, text]) => JSON.parse(text).data);
  }
  return listFacts(
    readIntactValues('atomanac:day:'),
    readIntactValues('atomanac:collection').flat(),
  );
}

async function launchDevice() {
  const device = createDevice(TODAY_KEY, createCompletedRun(3, '2027-01-08'));
  await device.launchStore();
  return device;
}

async function runAction(device, [name, randomInteger]) {
  await ACTIONS[name](device, randomInteger);
  await jest.runAllTimersAsync();
}

test('no action of the app loses an intact saved day or element', async () => {
  const property = fc.asyncProperty(
    createHistoryArbitrary(Object.keys(ACTIONS)),
    async (history) => {
      const device = await launchDevice();
      for (const action of history) {
        const savedFacts = listIntactStoredFacts(device);
        await runAction(device, action);
        if (action[0] !== 'corruptValue') {
          expect(listIntactStoredFacts(device)).toEqual(expect.arrayContaining(savedFacts));
        }
      }
    },
  );

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('once storage recovers, a relaunch has all saved and unsaved progress', async () => {
  const actionNames = Object.keys(ACTIONS).filter((name) => name !== 'corruptValue');
  const property = fc.asyncProperty(createHistoryArbitrary(actionNames), async (history) => {
    const device = await launchDevice();
    for (const action of history) await runAction(device, action);
    const expectedFacts = [...listMemoryFacts(device), ...listIntactStoredFacts(device)];

    Object.assign(device.storage, { failsReads: false, failsWrites: false });
    await device.syncStorage();
    await device.launchStore();

    expect(listMemoryFacts(device)).toEqual(expect.arrayContaining(expectedFacts));
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
