import { createCompletedRun } from '../support/records';
import { createDevice } from './createDevice';

// January 1 to 5 are completed in each test.
let device;

beforeEach(async () => {
  device = createDevice('2027-01-05', createCompletedRun(5, '2027-01-05'));
  await device.launchStore();
});

function completeDay(dayKey) {
  device.setDay(dayKey);
  device.completeToday();
}

function reviveOnDay(dayKey) {
  device.setDay(dayKey);
  device.reviveYesterday();
}

test.each([
  ['2027-01-06', { displayed: 5, best: 5, isRevivable: false }],
  ['2027-01-07', { displayed: 5, best: 5, isRevivable: true }],
  ['2027-01-08', { displayed: 0, best: 5, isRevivable: false }],
])('opening %s shows %j', (dayKey, expectedView) => {
  device.setDay(dayKey);

  expect(device.getStreakView()).toEqual(expectedView);
});

test.each([
  ['2027-01-05', { displayed: 5, best: 5 }],
  ['2027-01-06', { displayed: 6, best: 6 }],
  ['2027-01-07', { displayed: 1, best: 5 }],
])('completing %s gives %j', (dayKey, expectedView) => {
  completeDay(dayKey);

  expect(device.getStreakView()).toMatchObject(expectedView);
});

test('a revived day bridges the gap and adds nothing', () => {
  reviveOnDay('2027-01-07');

  expect(device.getState().streak).toEqual({
    current: 5,
    best: 5,
    lastCompletedDayKey: '2027-01-06',
    lastRevivedDayKey: '2027-01-06',
  });
});

test('a revival, a relaunch and a completion give 6', async () => {
  reviveOnDay('2027-01-07');
  await device.syncStorage();
  await device.launchStore();

  device.completeToday();

  expect(device.getStreakView().displayed).toBe(6);
});

test('two separate gaps can each be revived', () => {
  reviveOnDay('2027-01-07');
  device.completeToday();
  reviveOnDay('2027-01-09');
  device.completeToday();

  expect(device.getStreakView().displayed).toBe(7);
});

test('a missed day after a revived day ends the streak', () => {
  reviveOnDay('2027-01-07');

  device.setDay('2027-01-08');

  expect(device.getStreakView()).toEqual({ displayed: 0, best: 5, isRevivable: false });
});

test('a gap of two days cannot be revived', () => {
  device.setDay('2027-01-08');

  expect(device.reviveYesterday()).toBe(false);
});

test('completing a revived day after flying west counts that day', () => {
  reviveOnDay('2027-01-07');
  device.completeToday();

  completeDay('2027-01-06');
  device.setDay('2027-01-07');

  expect(device.getStreakView().displayed).toBe(7);
});

test('a day completed with the clock years ahead does not affect the streak', () => {
  completeDay('2031-06-01');

  completeDay('2027-01-06');

  expect(device.getStreakView().displayed).toBe(6);
});

test('a clock set backward shows the earlier day’s record as it is', () => {
  device.setDay('2027-01-03');

  expect(device.getRecord(device.getState().todayKey)).toMatchObject({
    dayKey: '2027-01-03',
    completed: true,
  });
});
