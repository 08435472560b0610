import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import House from 'lucide-react-native/icons/house';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBadges } from '../../core/api/use-badges';
import type { DriverTabParams } from '../../core/navigation/routes';
import { useSessionEndRedirect } from '../../core/session/use-session-end-redirect';
import { AccountScreen } from '../../features/account/screens/account-screen';
import { usePrefetchArticles } from '../../features/advice/data/article-queries';
import { AdviceScreen } from '../../features/advice/screens/advice-screen';
import { useCaseReminders } from '../../features/cases/data/use-case-reminders';
import { CasesScreen } from '../../features/cases/screens/cases-screen';
import { HomeScreen } from '../../features/home/screens/home-screen';
import { createTabOptions, useTabBarOptions } from './tab-options';

const Tabs = createBottomTabNavigator<DriverTabParams>();

export function DriverTabs(): ReactElement {
  const { t } = useTranslation();
  const badges = useBadges();
  // The tabs stay mounted under every other screen of a driver.
  useCaseReminders();
  usePrefetchArticles();
  useSessionEndRedirect();
  return (
    <Tabs.Navigator screenOptions={useTabBarOptions()}>
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t('tabs.home'), House)}
      />
      <Tabs.Screen
        name="Cases"
        component={CasesScreen}
        options={createTabOptions(
          t('tabs.cases'),
          FolderOpen,
          badges && badges.pendingCount + badges.unreadMessageCount,
        )}
      />
      <Tabs.Screen
        name="Advice"
        component={AdviceScreen}
        options={createTabOptions(t('tabs.advice'), BookOpen)}
      />
      <Tabs.Screen
        name="Account"
        component={AccountScreen}
        options={createTabOptions(t('tabs.account'), UserRound)}
      />
    </Tabs.Navigator>
  );
}
