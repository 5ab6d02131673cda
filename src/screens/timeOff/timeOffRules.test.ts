import { buildContract, CONTRACT_ID } from '@/testing/fixtures/contracts';
import { buildLeaveBalance, buildTimeOff } from '@/testing/fixtures/timeOff';

import {
  getBlockingReason,
  type LeaveContext,
  listBalanceChanges,
  type TimeOffFormValues,
} from './timeOffRules';
import { countLeaveDays } from './workingDays';

jest.useFakeTimers({ now: new Date(2027, 2, 1, 12) });

function buildValues(
  startDate: string,
  endDate: string,
  overrides?: Partial<TimeOffFormValues>,
): TimeOffFormValues {
  return {
    contractId: CONTRACT_ID,
    leaveType: 'annual',
    startDate,
    endDate,
    halfDay: false,
    note: '',
    ...overrides,
  };
}

function buildContext(overrides?: Partial<LeaveContext>): LeaveContext {
  const balances = [buildLeaveBalance({ year: 2027 }), buildLeaveBalance({ year: 2028 })];
  return { contract: buildContract(), balances, requests: [], queuedRequests: [], ...overrides };
}

it.each([
  ['2027-03-08', '2027-03-10', false, 3],
  ['2027-03-05', '2027-03-08', false, 2],
  ['2027-03-01', '2027-03-31', false, 23],
  ['2027-03-08', '2027-03-08', true, 0.5],
  ['2027-03-09', '2027-03-08', false, 0],
])('counts %s to %s with halfDay %p as %d', (startDate, endDate, halfDay, expectedDays) => {
  expect(countLeaveDays({ startDate, endDate, halfDay })).toBe(expectedDays);
});

it('charges a request across New Year to each year', () => {
  expect(listBalanceChanges(buildValues('2027-12-27', '2028-01-07'), buildContext())).toMatchObject(
    [
      { year: 2027, requestedDays: 5 },
      { year: 2028, requestedDays: 5 },
    ],
  );
});

it.each([
  ['2027-03-06', '2027-03-07', /no working day/],
  ['2027-03-09', '2027-03-08', /before the first/],
  ['2025-02-28', '2025-03-03', /Choose dates from March 3, 2025/],
  ['2027-03-08', '2028-03-08', /a year at most/],
])('blocks %s to %s', (startDate, endDate, expectedReason) => {
  expect(getBlockingReason(buildValues(startDate, endDate), buildContext())).toMatch(
    expectedReason,
  );
});

it.each([
  ['2027-03-10', '2027-03-10'],
  ['2027-03-08', '2027-03-12'],
])('names the request that %s to %s overlaps', (startDate, endDate) => {
  const context = buildContext({ requests: [buildTimeOff()] });

  expect(getBlockingReason(buildValues(startDate, endDate), context)).toBe(
    'This overlaps your request for Mar 9 – Mar 11.',
  );
});

it.each([{ status: 'cancelled' }, { contractId: 'contract-2' }] as const)(
  'allows the dates of a request with %j',
  (overrides) => {
    const context = buildContext({ requests: [buildTimeOff(overrides)] });

    expect(getBlockingReason(buildValues('2027-03-10', '2027-03-10'), context)).toBeUndefined();
  },
);

it('counts queued requests against the balance', () => {
  const context = buildContext({
    balances: [buildLeaveBalance({ entitledDays: 3 })],
    queuedRequests: [buildValues('2027-03-08', '2027-03-09')],
  });

  expect(getBlockingReason(buildValues('2027-03-15', '2027-03-16'), context)).toBe(
    'This needs 2 days, and you have 1 day of annual leave left in 2027.',
  );
});

it('does not cap sick leave', () => {
  const context = buildContext({
    balances: [buildLeaveBalance({ leaveType: 'sick', entitledDays: null })],
  });

  expect(
    getBlockingReason(buildValues('2027-03-01', '2027-04-30', { leaveType: 'sick' }), context),
  ).toBeUndefined();
});
