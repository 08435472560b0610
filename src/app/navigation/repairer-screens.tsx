import type { ReactElement } from 'react';
import { AcceptanceScreen } from '../../features/shop-cases/screens/acceptance-screen';
import { DeclineScreen } from '../../features/shop-cases/screens/decline-screen';
import { ShopCaseScreen } from '../../features/shop-cases/screens/shop-case-screen';
import { RepairerTabs } from './repairer-tabs';
import { Stack } from './stack';

export function renderRepairerScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="RepairerTabs" component={RepairerTabs} />
      <Stack.Screen name="ShopCase" component={ShopCaseScreen} />
      <Stack.Screen name="Acceptance" component={AcceptanceScreen} />
      <Stack.Screen name="Decline" component={DeclineScreen} />
    </Stack.Group>
  );
}
