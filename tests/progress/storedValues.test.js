import { createCompletedRecord, createOpenedRecord } from '../../dev/scenarios/sampleRecords';
import { listRecords } from '../../src/progress/lib/recordIndex';
import { serializeValue } from '../../src/progress/storage/storedValue';
import { createCompletedRun, readStoredData, TODAY_KEY } from '../support/records';
import { createDevice } from './createDevice';

const VALID_RECORD = createCompletedRecord('2027-01-09');

async function launchWithValue(key, text) {
  const device = createDevice(TODAY_KEY, createCompletedRun(3, TODAY_KEY));
  device.storage.values.set(key, text);
  await device.launchStore();
  return device;
}

test.each([
  ['truncated JSON', '{"version":1,"data":{'],
  ['JSON null', 'null'],
  ['an array', serializeValue([])],
  ['an unknown version', JSON.stringify({ version: 99, data: VALID_RECORD })],
  ['an unknown element', serializeValue({ ...VALID_RECORD, atomicNumber: 119 })],
  ['an unknown equation', serializeValue({ ...VALID_RECORD, equationIndex: 137 })],
  ['too few coefficients', serializeValue({ ...VALID_RECORD, coefficients: [1] })],
  [
    'a solution without a check',
    serializeValue({ ...VALID_RECORD, lastCheckedCoefficients: null }),
  ],
  ['the key of another day', serializeValue({ ...VALID_RECORD, dayKey: '2027-01-01' })],
])('a record with %s is treated as empty while the others load', async (_name, text) => {
  const device = await launchWithValue('atomanac:day:2027-01-09', text);

  const dayKeys = listRecords(device.getState().recordIndex).map((record) => record.dayKey);

  expect(dayKeys).toEqual(['2027-01-08', '2027-01-10']);
});

test('a lost collection is rebuilt from the records', async () => {
  const { storage } = await launchWithValue('atomanac:collection', '[');

  expect(readStoredData(storage, 'atomanac:collection')).toEqual([
    { atomicNumber: 96, firstOpenedDayKey: '2027-01-08' },
    { atomicNumber: 63, firstOpenedDayKey: '2027-01-09' },
    { atomicNumber: 26, firstOpenedDayKey: '2027-01-10' },
  ]);
});

test('a collected element outlives its lost record', async () => {
  const goldEntry = { atomicNumber: 79, firstOpenedDayKey: '2025-01-14' };

  const device = await launchWithValue('atomanac:collection', serializeValue([goldEntry]));

  expect(device.getState().collection).toContainEqual(goldEntry);
});

test('a lost streak is rebuilt from the records', async () => {
  const { storage } = await launchWithValue('atomanac:streak', serializeValue({ current: 'many' }));

  expect(readStoredData(storage, 'atomanac:streak')).toMatchObject({ current: 3, best: 3 });
});

test('the stored best streak never decreases', async () => {
  const streak = { current: 1, best: 40, lastCompletedDayKey: TODAY_KEY, lastRevivedDayKey: null };

  const device = await launchWithValue('atomanac:streak', serializeValue(streak));

  expect(device.getStreakView().best).toBe(40);
});

test('an element’s repeat in a later cycle leaves the collection unchanged', async () => {
  const device = createDevice(TODAY_KEY, [createOpenedRecord('2026-09-14')]);
  await device.launchStore();

  device.completeToday();

  expect(device.getState().collection).toEqual([
    { atomicNumber: 26, firstOpenedDayKey: '2026-09-14' },
  ]);
});

test('a day before the epoch is saved under its real key', async () => {
  const device = createDevice('2024-06-01');
  await device.launchStore();

  device.completeToday();
  await device.syncStorage();

  expect(readStoredData(device.storage, 'atomanac:day:2024-06-01').dayNumber).toBe(1);
});
