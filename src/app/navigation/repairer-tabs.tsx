import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBadges } from '../../core/api/use-badges';
import type { RepairerTabParams } from '../../core/navigation/routes';
import { AccountScreen } from '../../features/account/screens/account-screen';
import { InboxScreen } from '../../features/shop-cases/screens/inbox-screen';
import { JobsScreen } from '../../features/shop-cases/screens/jobs-screen';
import { ThreadsScreen } from '../../features/shop-cases/screens/threads-screen';
import { createTabOptions, useTabBarOptions } from './tab-options';

const Tabs = createBottomTabNavigator<RepairerTabParams>();

export function RepairerTabs(): ReactElement {
  const { t } = useTranslation();
  const badges = useBadges();
  return (
    <Tabs.Navigator screenOptions={useTabBarOptions()}>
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
        name="Account"
        component={AccountScreen}
        options={createTabOptions(t('tabs.account'), UserRound)}
      />
    </Tabs.Navigator>
  );
}
