import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { RootStackParams } from '../../core/navigation/routes';
import { AnalysisScreen } from '../../features/estimate/screens/analysis-screen';
import { DamagesScreen } from '../../features/estimate/screens/damages-screen';
import { LocationScreen } from '../../features/estimate/screens/location-screen';
import { ReasonScreen } from '../../features/estimate/screens/reason-screen';
import { HomeScreen } from '../../features/home/screens/home-screen';
import { ResultsScreen } from '../../features/quotes/screens/results-screen';
import { RepairerDetailScreen } from '../../features/repairers/screens/repairer-detail-screen';
import { colors } from '../../theme/tokens';

const Stack = createNativeStackNavigator<RootStackParams>();

const theme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Reason" component={ReasonScreen} />
        <Stack.Screen name="Damages" component={DamagesScreen} />
        <Stack.Screen name="Analysis" component={AnalysisScreen} />
        <Stack.Screen name="Location" component={LocationScreen} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="RepairerDetail" component={RepairerDetailScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
