import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { removeQuotes } from '../../quotes/data/quote-queries';

/** Returns a function that opens Results without the quotes cached before the last submission. */
export function useOpenResults(requestId: string): () => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return () => {
    removeQuotes(queryClient, requestId);
    navigation.navigate('Results', { requestId });
  };
}
