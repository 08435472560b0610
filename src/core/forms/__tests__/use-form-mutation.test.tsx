import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { advanceTime } from '../../../../dev/testing/timers';
import { createQueryClient } from '../../query/query-client';
import { useFormMutation } from '../use-form-mutation';

function renderMutation(mutationFn) {
  const client = createQueryClient();
  return renderHook(() => useFormMutation({ form: useForm(), mutationFn }), {
    wrapper: (props) => <QueryClientProvider client={client} {...props} />,
  }).result;
}

test('two submissions before the next render send the form once', async () => {
  const mutationFn = jest.fn(() => new Promise(() => undefined));
  const mutation = renderMutation(mutationFn);

  mutation.current.submit();
  mutation.current.submit();
  await advanceTime(0);

  expect(mutationFn).toHaveBeenCalledTimes(1);
});

test('a submission after a failure sends the form again', async () => {
  const mutationFn = jest.fn(() => Promise.reject(new Error('refused')));
  const mutation = renderMutation(mutationFn);
  mutation.current.submit();
  await advanceTime(0);

  mutation.current.submit();
  await advanceTime(0);

  expect(mutationFn).toHaveBeenCalledTimes(2);
});
