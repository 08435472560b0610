import { roundReplyTime } from '../domain/reply-time';

test.each([
  [0, 5, 'minutes'],
  [22, 20, 'minutes'],
  [58, 1, 'hours'],
  [170, 3, 'hours'],
])('%i minutes round to %i %s', (minutes, value, unit) => {
  expect(roundReplyTime(minutes)).toEqual({ value, unit });
});
