import type { ReactElement } from 'react';
import { VehicleFormScreen } from '../../features/account/screens/vehicle-form-screen';
import { VehiclesScreen } from '../../features/account/screens/vehicles-screen';
import { ArticleScreen } from '../../features/advice/screens/article-screen';
import { AccountGateScreen } from '../../features/booking/screens/account-gate-screen';
import { SlotPickerScreen } from '../../features/booking/screens/slot-picker-screen';
import { CaseDetailScreen } from '../../features/cases/screens/case-detail-screen';
import { AnalysisScreen } from '../../features/estimate/screens/analysis-screen';
import { DamagesScreen } from '../../features/estimate/screens/damages-screen';
import { LocationScreen } from '../../features/estimate/screens/location-screen';
import { ReasonScreen } from '../../features/estimate/screens/reason-screen';
import { ClaimComparisonScreen } from '../../features/insurance/screens/claim-comparison-screen';
import { ResultsScreen } from '../../features/quotes/screens/results-screen';
import { WeatherScreen } from '../../features/weather/screens/weather-screen';
import { DriverTabs } from './driver-tabs';
import { Stack } from './stack';

export function renderDriverScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="DriverTabs" component={DriverTabs} />
      <Stack.Screen name="Reason" component={ReasonScreen} />
      <Stack.Screen name="Damages" component={DamagesScreen} />
      <Stack.Screen name="Analysis" component={AnalysisScreen} />
      <Stack.Screen name="Location" component={LocationScreen} />
      <Stack.Screen name="Results" component={ResultsScreen} />
      <Stack.Screen name="ClaimComparison" component={ClaimComparisonScreen} />
      <Stack.Screen name="CaseDetail" component={CaseDetailScreen} />
      <Stack.Screen name="SlotPicker" component={SlotPickerScreen} />
      <Stack.Screen name="AccountGate" component={AccountGateScreen} />
      <Stack.Screen name="Vehicles" component={VehiclesScreen} />
      <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
      <Stack.Screen name="Article" component={ArticleScreen} />
      <Stack.Screen name="Weather" component={WeatherScreen} />
    </Stack.Group>
  );
}
