import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useUser } from '../../core/session/use-user';
import { colors } from '../../theme/tokens';
import { renderCuratorScreens } from './curator-screens';
import { renderDriverScreens } from './driver-screens';
import { renderRepairerScreens } from './repairer-screens';
import { renderSharedScreens } from './shared-screens';
import { Stack } from './stack';

const SCREENS_BY_ROLE = {
  driver: renderDriverScreens,
  repairer: renderRepairerScreens,
  curator: renderCuratorScreens,
};

const theme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};

export function RootStack({ role }: { readonly role: keyof typeof SCREENS_BY_ROLE }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
    >
      {SCREENS_BY_ROLE[role]()}
      {renderSharedScreens()}
    </Stack.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const role = useUser()?.role ?? 'driver';
  return (
    // A guest who signs in as a driver stays on the same screen. Another role starts afresh.
    <NavigationContainer key={role} theme={theme}>
      <RootStack role={role} />
    </NavigationContainer>
  );
}
