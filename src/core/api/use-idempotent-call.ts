import { useRef } from 'react';
import { useServices } from '../services';

interface IdempotencyHeader {
  readonly 'Idempotency-Key': string;
}

type IdempotentCall = <Result>(
  call: (header: IdempotencyHeader) => Promise<Result>,
) => Promise<Result>;

/**
 * Returns a function that runs a write with an `Idempotency-Key`. The key is kept until a call
 * succeeds, so that a retry after a lost response returns the first result instead of writing twice.
 */
export function useIdempotentCall(): IdempotentCall {
  const { platform } = useServices();
  const key = useRef<string>(undefined);
  return async (call) => {
    key.current ??= platform.createUuid();
    const result = await call({ 'Idempotency-Key': key.current });
    key.current = undefined;
    return result;
  };
}
