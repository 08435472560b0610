import { useNavigation } from '@react-navigation/native';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { TabHeader } from '../../../components/header';
import { Menu, MenuRow } from '../../../components/menu';
import { QueryState } from '../../../components/query-state';
import { Screen } from '../../../components/screen';
import type { Schemas } from '../../../core/api/types';
import { AccountButton } from '../components/account-button';
import { RatesSummary } from '../components/rates-summary';
import { ShopIssueCard } from '../components/shop-issue-card';
import { ShopSkeleton } from '../components/shop-skeleton';
import { ShopSummaryCard } from '../components/shop-summary-card';
import { useShop } from '../data/shop-queries';

function ShopMenu({ shop }: { readonly shop: Schemas['Shop'] }): ReactElement {
  const { t } = useTranslation('shop');
  const navigation = useNavigation();
  return (
    <Menu title={t('menu.title')}>
      <MenuRow
        icon={Store}
        label={t('profile.title')}
        value={t('menu.profileHint')}
        onPress={() => navigation.navigate('ShopProfile')}
      />
      <MenuRow
        icon={CalendarDays}
        label={t('menu.calendar')}
        value={t(shop.hasTemplate ? 'menu.calendarHint' : 'menu.calendarEmptyHint')}
        onPress={() => navigation.navigate('Calendar')}
      />
      <MenuRow
        icon={BadgePercent}
        label={t('menu.offers')}
        value={t('menu.offersHint')}
        onPress={() => navigation.navigate('Offers')}
      />
      {shop.status === 'approved' && (
        <MenuRow
          icon={Eye}
          label={t('menu.publicPage')}
          value={t('menu.publicPageHint')}
          onPress={() => navigation.navigate('RepairerDetail', { repairerId: shop.id })}
        />
      )}
    </Menu>
  );
}

export function ShopScreen(): ReactElement {
  const { t } = useTranslation(['shop', 'common']);
  const navigation = useNavigation();
  const shopQuery = useShop();
  return (
    <Screen
      query={shopQuery}
      header={<TabHeader title={t('common:tabs.shop')} action={<AccountButton />} />}
    >
      <QueryState query={shopQuery} skeleton={<ShopSkeleton />}>
        {(shop) =>
          shop && (
            <>
              <ShopIssueCard />
              <ShopSummaryCard shop={shop} />
              <ShopMenu shop={shop} />
              <RatesSummary
                shop={shop}
                action={
                  <Button
                    compact
                    variant="secondary"
                    icon={Pencil}
                    label={t('rates.edit')}
                    onPress={() => navigation.navigate('ShopProfile', { section: 'rates' })}
                  />
                }
              />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
