import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../../components/header';
import { PlaceholderScreen } from '../../../components/placeholder-screen';
import { SkeletonCard } from '../../../components/skeleton-card';
import type { ScreenProps } from '../../../core/navigation/routes';
import { ProfileForm } from '../components/profile-form';
import { useShop } from '../data/shop-queries';
import { SECTIONS } from '../domain/sections';

const SKELETON = (
  <>
    <SkeletonCard hasAvatar lineCount={3} />
    <SkeletonCard lineCount={5} />
  </>
);

export function ShopProfileScreen({ route }: ScreenProps<'ShopProfile'>): ReactElement {
  const section = route.params?.section;
  const { t } = useTranslation('shop');
  const shopQuery = useShop();
  const header = <StackHeader title={t(section ? 'rates.edit' : 'profile.title')} />;
  return shopQuery.data ? (
    <ProfileForm header={header} shop={shopQuery.data} sections={section ? [section] : SECTIONS} />
  ) : (
    <PlaceholderScreen header={header} query={shopQuery} skeleton={SKELETON} />
  );
}
