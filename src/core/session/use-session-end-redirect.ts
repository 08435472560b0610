import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { RootStackParams } from '../navigation/routes';
import { useServices } from '../services';

const SIGN_IN_ROUTES: readonly (keyof RootStackParams)[] = ['SignIn', 'AccountGate'];

/**
 * Opens SignIn when the session expires, and the Account tab when the user ends it. The guest's
 * first screen calls it, because a repairer's screens are unmounted by then.
 */
export function useSessionEndRedirect(): void {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParams>>();
  const endReason = useStore(useServices().sessionStore, (session) => session.endReason);

  useEffect(() => {
    if (endReason === 'expired') {
      const { routes } = navigation.getState();
      if (!routes.some((route) => SIGN_IN_ROUTES.includes(route.name))) {
        navigation.reset({ index: 1, routes: [{ name: 'DriverTabs' }, { name: 'SignIn' }] });
      }
    } else if (endReason) {
      navigation.navigate('DriverTabs', { screen: 'Account' });
    }
  }, [endReason, navigation]);
}
