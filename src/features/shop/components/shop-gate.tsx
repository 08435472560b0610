import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../../components/header';
import { QueryState } from '../../../components/query-state';
import { Screen } from '../../../components/screen';
import type { Schemas } from '../../../core/api/types';
import { useServices } from '../../../core/services';
import { useShop } from '../data/shop-queries';
import { OnboardingScreen } from '../screens/onboarding-screen';
import { discardOnboarding, useOnboardingStore } from '../store/onboarding-store';
import { AccountButton } from './account-button';
import { ShopSkeleton } from './shop-skeleton';

interface ShopGateProps {
  readonly children: (shop: Schemas['Shop']) => ReactElement;
}

/** Renders its children for a registered shop, and the onboarding for a repairer without one. */
export function ShopGate({ children }: ShopGateProps): ReactElement {
  const { t } = useTranslation();
  const { photoFiles } = useServices().platform;
  const onboardingStore = useOnboardingStore();
  const shopQuery = useShop();
  const shop = shopQuery.data;
  const isRegistered = Boolean(shop);

  // A refresh can also reveal the shop, when the response to the registration was lost.
  useEffect(() => {
    if (isRegistered) {
      discardOnboarding(onboardingStore, photoFiles);
    }
  }, [isRegistered, onboardingStore, photoFiles]);

  if (shop === undefined) {
    return (
      <Screen header={<TabHeader title={t('appName')} action={<AccountButton />} />}>
        <QueryState query={shopQuery} skeleton={<ShopSkeleton />}>
          {() => null}
        </QueryState>
      </Screen>
    );
  }
  return shop ? children(shop) : <OnboardingScreen />;
}
