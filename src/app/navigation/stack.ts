import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootStackParams } from '../../core/navigation/routes';

export const Stack = createNativeStackNavigator<RootStackParams>();
