import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that closes a reply form. `DiscardGuard` would intercept `goBack`. */
export function useReturnToCase(submissionId: string): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.popTo('ShopCase', { submissionId }));
}
