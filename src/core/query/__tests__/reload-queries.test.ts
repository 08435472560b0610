import { onlineManager, QueryObserver } from '@tanstack/react-query';
import { ApiError } from '../../api/api-error';
import { createQueryClient } from '../query-client';
import { reloadQueries } from '../reload-queries';

const queryKey = ['cases'];

afterEach(() => onlineManager.setOnline(true));

/** Returns a client whose query is on screen with the data "old". */
function observeQuery(queryFn) {
  const queryClient = createQueryClient();
  const options = { queryKey, queryFn, initialData: 'old', staleTime: Infinity };
  new QueryObserver(queryClient, options).subscribe(() => undefined);
  return queryClient;
}

test('a reload resolves once the new data is cached', async () => {
  const queryClient = observeQuery(() => Promise.resolve('new'));

  await reloadQueries(queryClient, { queryKey });

  expect(queryClient.getQueryData(queryKey)).toBe('new');
});

test('a reload resolves when the phone goes offline', async () => {
  const queryClient = observeQuery(() => Promise.reject(new ApiError('unreachable')));
  const onResolve = jest.fn();
  void reloadQueries(queryClient, { queryKey }).then(onResolve);

  onlineManager.setOnline(false);
  await jest.advanceTimersByTimeAsync(5000);

  expect(onResolve).toHaveBeenCalled();
});
