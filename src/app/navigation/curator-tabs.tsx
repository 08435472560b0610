import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CuratorTabParams } from '../../core/navigation/routes';
import { AccountScreen } from '../../features/account/screens/account-screen';
import { ApprovalQueueScreen } from '../../features/curation/screens/approval-queue-screen';
import { ArticlesScreen } from '../../features/curation/screens/articles-screen';
import { createTabOptions, useTabBarOptions } from './tab-options';

const Tabs = createBottomTabNavigator<CuratorTabParams>();

export function CuratorTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator screenOptions={useTabBarOptions()}>
      <Tabs.Screen
        name="ApprovalQueue"
        component={ApprovalQueueScreen}
        options={createTabOptions(t('tabs.approvalQueue'), ClipboardCheck)}
      />
      <Tabs.Screen
        name="Articles"
        component={ArticlesScreen}
        options={createTabOptions(t('tabs.articles'), BookOpen)}
      />
      <Tabs.Screen
        name="Account"
        component={AccountScreen}
        options={createTabOptions(t('tabs.account'), UserRound)}
      />
    </Tabs.Navigator>
  );
}
