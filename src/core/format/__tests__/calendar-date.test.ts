import { addDays, getCurrentDate } from '../calendar-date';

test('today is the day in Paris, not on the phone or in UTC', () => {
  jest.setSystemTime(Date.parse('2027-07-13T22:30:00Z'));

  expect(getCurrentDate()).toBe('2027-07-14');
});

test('adding days ignores a clock change', () => {
  expect(addDays('2027-03-27', 5)).toBe('2027-04-01');
});
