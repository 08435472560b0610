import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../../components/header';
import { QueryState } from '../../../components/query-state';
import { Screen } from '../../../components/screen';
import { ProfileForm } from '../components/profile-form';
import { ShopSkeleton } from '../components/shop-skeleton';
import { useShop } from '../data/shop-queries';

export function ShopProfileScreen(): ReactElement {
  const { t } = useTranslation('shop');
  const shopQuery = useShop();
  if (shopQuery.data) {
    return <ProfileForm shop={shopQuery.data} />;
  }
  return (
    <Screen header={<StackHeader title={t('profile.title')} />}>
      <QueryState query={shopQuery} skeleton={<ShopSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
