import { getLatestPeriodEnd, groupIntoPeriods, movePeriodStart } from '../domain/days-off';

test('consecutive dates form one period, also across months', () => {
  expect(groupIntoPeriods(['2027-07-14', '2027-07-31', '2027-08-01'])).toEqual([
    { first: '2027-07-14', last: '2027-07-14' },
    { first: '2027-07-31', last: '2027-08-01' },
  ]);
});

test('a period lasts at most 42 days', () => {
  expect(getLatestPeriodEnd('2027-08-01')).toBe('2027-09-11');
});

test('a period ends at most a year from today', () => {
  expect(getLatestPeriodEnd('2028-01-01')).toBe('2028-01-11');
});

test.each([
  ['2027-08-10', '2027-08-31'],
  ['2027-09-05', '2027-09-05'],
  ['2027-06-01', '2027-06-01'],
])('August with its start moved to %s ends on %s', (first, expectedLast) => {
  const august = { first: '2027-08-01', last: '2027-08-31' };

  expect(movePeriodStart(august, first)).toEqual({ first, last: expectedLast });
});
