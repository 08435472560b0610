import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useUser } from '../../../core/session/use-user';

/** Closes a guest's screen once a user is signed in, also by a screen that was opened from it. */
export function useCloseOnSignIn(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isSignedIn = useUser() !== undefined;
  useEffect(() => {
    if (isSignedIn && isFocused) {
      navigation.goBack();
    }
  }, [isSignedIn, isFocused, navigation]);
}
