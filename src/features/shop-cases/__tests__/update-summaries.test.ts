import { updateSummaries } from '../domain/update-summaries';

const JOBS = [
  { id: 'first', status: 'booked', actions: ['receive'] },
  { id: 'second', status: 'booked', actions: ['receive'] },
];

test('a case that stays in its view gets its new status and actions', () => {
  const shopCase = { submission: { id: 'first', status: 'in_repair' }, actions: ['finish'] };

  expect(updateSummaries(JOBS, shopCase)).toEqual([
    { id: 'first', status: 'in_repair', actions: ['finish'] },
    JOBS[1],
  ]);
});

test('a case that leaves its view is removed', () => {
  const shopCase = { submission: { id: 'first', status: 'cancelled' }, actions: [] };

  expect(updateSummaries(JOBS, shopCase)).toEqual([JOBS[1]]);
});
