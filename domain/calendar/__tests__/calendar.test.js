import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import moment from 'moment';
import { anyDay, SEEDED } from '../../path/__tests__/workers.js';
import { defaultReference } from '../../reference/index.js';
import { addDays, addMonths, addWorkingDays, daysBetween, isDay, isWorkingDay } from '../index.js';

const { calendar } = defaultReference;

test('working days skip the holidays and count a working Saturday', () => {
  assert.equal(addWorkingDays('2027-01-03', 7, calendar), '2027-01-19');
  assert.equal(addWorkingDays('2027-02-11', 7, calendar), '2027-02-20');
});

test('a year that is not published has weekends and the fixed holidays off', () => {
  assert.equal(addWorkingDays('2027-12-30', 1, calendar), '2028-01-10');
});

test('only real days in ASCII digits are days', () => {
  assert.ok(isDay('2028-02-29'));
  for (const value of ['2027-02-29', '2027-13-01', '2027-1-6', '२०२७-०१-०६', '', null, 20270106]) {
    assert.equal(isDay(value), false, String(value));
  }
});

test('days and months add up as they do in moment', () => {
  const byMoment = (day, count, unit) => moment.utc(day).add(count, unit).format('YYYY-MM-DD');
  const agrees = (day, count) => {
    assert.equal(addDays(day, count), byMoment(day, count, 'days'));
    assert.equal(addMonths(day, count), byMoment(day, count, 'months'));
    assert.equal(daysBetween(day, addDays(day, count)), count);
  };
  fc.assert(fc.property(anyDay, fc.integer({ min: -40, max: 40 }), agrees), SEEDED);
});

test('counting working days back undoes counting them forward', () => {
  const returns = (day, count) => {
    fc.pre(isWorkingDay(day, calendar));
    assert.equal(addWorkingDays(addWorkingDays(day, count, calendar), -count, calendar), day);
  };
  fc.assert(fc.property(anyDay, fc.nat(30), returns), SEEDED);
});

test('arithmetic stops at the first and the last day that can be written', () => {
  assert.deepEqual([addMonths('9999-12-31', 12), addDays('0000-01-01', -1)], ['9999-12-31', '0000-01-01']);
  assert.equal(addWorkingDays('0000-01-05', -10, calendar), '0000-01-01');
});
