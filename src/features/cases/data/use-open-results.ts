import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { Schemas } from '../../../core/api/types';
import { storeRequest } from '../../estimate/data/request-queries';

/** Returns a function that opens Results on the request's saved search, without cached quotes. */
export function useOpenResults(request: Schemas['RepairRequest']): () => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return () => {
    storeRequest(queryClient, request);
    navigation.navigate('Results', { requestId: request.id });
  };
}
