import { useMutation } from '@tanstack/react-query';
import type { PositionResult } from '../../platform/platform';
import type { Schemas } from '../api/types';
import { useServices } from '../services';

interface PositionCallbacks {
  readonly onFound: (coordinates: Schemas['Coordinates']) => void;
  readonly onFailure?: () => void;
}

interface Position {
  readonly requestPosition: () => void;
  readonly isPending: boolean;
  /** Why the latest request gave no position. */
  readonly failure: Exclude<PositionResult['status'], 'found'> | undefined;
}

/** Reads the phone's position on demand. No callback runs after the component has unmounted. */
export function usePosition({ onFound, onFailure }: PositionCallbacks): Position {
  const { geolocation } = useServices().platform;
  const { mutate, data, isPending } = useMutation({
    mutationFn: () =>
      geolocation.getPosition().catch((): PositionResult => ({ status: 'unavailable' })),
  });

  function handleResult(result: PositionResult): void {
    if (result.status === 'found') {
      onFound({ lat: result.lat, lng: result.lng });
    } else {
      onFailure?.();
    }
  }

  return {
    requestPosition: () => mutate(undefined, { onSuccess: handleResult }),
    isPending,
    failure: data?.status === 'found' ? undefined : data?.status,
  };
}
