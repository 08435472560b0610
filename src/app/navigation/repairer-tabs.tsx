import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Store from 'lucide-react-native/icons/store';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../core/api/types';
import { useBadges } from '../../core/api/use-badges';
import type { RepairerTabParams } from '../../core/navigation/routes';
import { DashboardScreen } from '../../features/dashboard/screens/dashboard-screen';
import { InboxScreen } from '../../features/shop-cases/screens/inbox-screen';
import { JobsScreen } from '../../features/shop-cases/screens/jobs-screen';
import { ThreadsScreen } from '../../features/shop-cases/screens/threads-screen';
import { ShopGate } from '../../features/shop/components/shop-gate';
import { getShopIssue } from '../../features/shop/domain/shop-status';
import { ShopScreen } from '../../features/shop/screens/shop-screen';
import { createTabOptions, useTabBarOptions } from './tab-options';

const Tabs = createBottomTabNavigator<RepairerTabParams>();

function ShopTabs({ shop }: { readonly shop: Schemas['Shop'] }): ReactElement {
  const { t } = useTranslation();
  const badges = useBadges();
  return (
    <Tabs.Navigator
      initialRouteName={getShopIssue(shop) ? 'Shop' : 'Inbox'}
      backBehavior="history"
      screenOptions={useTabBarOptions()}
    >
      <Tabs.Screen
        name="Inbox"
        component={InboxScreen}
        options={createTabOptions(t('tabs.inbox'), Inbox, badges?.pendingCount)}
      />
      <Tabs.Screen
        name="Jobs"
        component={JobsScreen}
        options={createTabOptions(t('tabs.jobs'), Wrench)}
      />
      <Tabs.Screen
        name="Threads"
        component={ThreadsScreen}
        options={createTabOptions(t('tabs.threads'), MessageCircle, badges?.unreadMessageCount)}
      />
      <Tabs.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={createTabOptions(t('tabs.dashboard'), ChartColumn)}
      />
      <Tabs.Screen
        name="Shop"
        component={ShopScreen}
        options={createTabOptions(t('tabs.shop'), Store)}
      />
    </Tabs.Navigator>
  );
}

export function RepairerTabs(): ReactElement {
  return <ShopGate>{(shop) => <ShopTabs shop={shop} />}</ShopGate>;
}
