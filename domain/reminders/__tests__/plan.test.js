import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../../calendar/index.js';
import { planReminders, reconcileReminders } from '../index.js';

const TODAY = '2027-01-06';
const deadline = (id, days) => ({ id, dueDate: addDays(TODAY, days) });
const plan = (deadlines, options) =>
  planReminders({ deadlines, leadDays: [30, 7, 1], today: TODAY, ...options });
const daysOf = ({ upcoming }) => upcoming.map(({ day }) => day);

test('a deadline is reminded 30, 7 and 1 days before', () => {
  assert.deepEqual(daysOf(plan([{ id: 'visa', dueDate: '2027-03-01' }])), [
    '2027-01-30',
    '2027-02-22',
    '2027-02-28',
  ]);
});

test("today's reminder is kept and earlier ones are not", () => {
  assert.deepEqual(daysOf(plan([deadline('visa', 7), deadline('late', -2)])), [TODAY, '2027-01-12']);
});

test("of the reminders that have passed, only a deadline's latest is kept, unless it has one today", () => {
  const { passed } = plan([deadline('visa', 5), deadline('patent', 7), deadline('far', 40)]);
  assert.deepEqual(
    passed.map(({ id }) => id),
    ['visa/2027-01-11/7'],
  );
});

test('a repeated lead time gives one reminder, and no lead time gives none', () => {
  assert.equal(plan([deadline('visa', 9)], { leadDays: [7, 7] }).upcoming.length, 1);
  assert.equal(plan([deadline('visa', 9)], { leadDays: [] }).upcoming.length, 0);
});

test('a moved deadline shares no reminder id with the old one', () => {
  const ids = [40, 41].flatMap((days) => plan([deadline('visa', days)]).upcoming.map(({ id }) => id));
  assert.equal(new Set(ids).size, 6);
});

test('a deadline presses from its first reminder on, overdue ones first', () => {
  const { pressing } = plan([deadline('far', 31), deadline('near', 30), deadline('late', -1)]);
  assert.deepEqual(
    pressing.map(({ id }) => id),
    ['late', 'near'],
  );
});

test('of 72 reminders the soonest 64 are planned, and a later launch refills the plan', () => {
  const deadlines = Array.from({ length: 24 }, (_, index) => deadline(`d${index}`, 300 - index * 10));
  const everyDay = deadlines
    .flatMap(({ dueDate }) => [30, 7, 1].map((days) => addDays(dueDate, -days)))
    .sort();

  assert.equal(everyDay.length, 72);
  assert.deepEqual(daysOf(plan(deadlines)), everyDay.slice(0, 64));
  assert.deepEqual(daysOf(plan(deadlines, { today: everyDay[5] })), everyDay.slice(5, 69));
});

const NOW = 1000;
const message = (id, fireAt, title = 'Visa') => ({ id, fireAt, title, body: 'Deadline' });
const reconcile = (state) =>
  reconcileReminders({ wanted: [], pending: [], handedOver: [], shown: {}, now: NOW, ...state });

test('only what differs is cancelled or scheduled', () => {
  const { cancel, schedule } = reconcile({
    pending: [
      message('same', 2000),
      message('gone', 2000),
      message('reworded', 2000),
      message('newZone', 2000),
    ],
    wanted: [
      message('same', 2000),
      message('new', 2000),
      message('reworded', 2000, 'Виза'),
      message('newZone', 3000),
    ],
  });
  assert.deepEqual(cancel, ['gone', 'reworded', 'newZone']);
  assert.deepEqual(
    schedule.map(({ id }) => id),
    ['new', 'reworded', 'newZone'],
  );
});

test('a passed reminder is shown now unless the system delivered it', () => {
  const { showNow, cancel } = reconcile({
    wanted: [message('new', 900), message('delivered', 900), message('delayed', 900)],
    pending: [message('delayed', 900)],
    shown: { delivered: 900 },
  });
  assert.deepEqual(
    showNow.map(({ id }) => id),
    ['new', 'delayed'],
  );
  assert.deepEqual(cancel, ['delayed']);
});

test('a reminder delivered in Tashkent does not come again at 09:00 in Moscow', () => {
  assert.deepEqual(reconcile({ wanted: [message('visa', 2000)], shown: { visa: 900 } }).schedule, []);
});

test('a future reminder that the system lost is scheduled again', () => {
  const wanted = [message('visa', 2000)];
  assert.deepEqual(reconcile({ wanted, handedOver: ['visa'] }).schedule, wanted);
});
