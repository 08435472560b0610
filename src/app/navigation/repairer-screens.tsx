import type { ReactElement } from 'react';
import { AccountScreen } from '../../features/account/screens/account-screen';
import { CalendarScreen } from '../../features/calendar/screens/calendar-screen';
import { WeeklyTemplateScreen } from '../../features/calendar/screens/weekly-template-screen';
import { OfferEditorScreen } from '../../features/offers/screens/offer-editor-screen';
import { OffersScreen } from '../../features/offers/screens/offers-screen';
import { AcceptanceScreen } from '../../features/shop-cases/screens/acceptance-screen';
import { CompletionScreen } from '../../features/shop-cases/screens/completion-screen';
import { DeclineScreen } from '../../features/shop-cases/screens/decline-screen';
import { PriceChangeScreen } from '../../features/shop-cases/screens/price-change-screen';
import { ShopCaseScreen } from '../../features/shop-cases/screens/shop-case-screen';
import { ShopProfileScreen } from '../../features/shop/screens/shop-profile-screen';
import { RepairerTabs } from './repairer-tabs';
import { Stack } from './stack';

export function renderRepairerScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="RepairerTabs" component={RepairerTabs} />
      <Stack.Screen name="ShopCase" component={ShopCaseScreen} />
      <Stack.Screen name="Acceptance" component={AcceptanceScreen} />
      <Stack.Screen name="Decline" component={DeclineScreen} />
      <Stack.Screen name="PriceChange" component={PriceChangeScreen} />
      <Stack.Screen name="Completion" component={CompletionScreen} />
      <Stack.Screen name="RepairerAccount" component={AccountScreen} />
      <Stack.Screen name="ShopProfile" component={ShopProfileScreen} />
      <Stack.Screen name="Calendar" component={CalendarScreen} />
      <Stack.Screen name="WeeklyTemplate" component={WeeklyTemplateScreen} />
      <Stack.Screen name="Offers" component={OffersScreen} />
      <Stack.Screen name="OfferEditor" component={OfferEditorScreen} />
    </Stack.Group>
  );
}
