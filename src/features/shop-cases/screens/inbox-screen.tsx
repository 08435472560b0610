import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { EmptyState } from '../../../components/empty-state';
import { TabHeader } from '../../../components/header';
import { ListScreen } from '../../../components/list-screen';
import { ShopIssueCard } from '../../shop/components/shop-issue-card';
import { useShop } from '../../shop/data/shop-queries';
import { getShopIssue } from '../../shop/domain/shop-status';
import { RequestCard } from '../components/request-card';
import { useShopCases } from '../data/shop-case-queries';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation(['shopCases', 'common']);
  const navigation = useNavigation();
  const inboxQuery = useShopCases('inbox');
  const shop = useShop().data;
  return (
    <ListScreen
      query={inboxQuery}
      header={<TabHeader title={t('common:tabs.inbox')} subtitle={t('inbox.subtitle')} />}
      listHeader={shop && getShopIssue(shop) ? <ShopIssueCard /> : undefined}
      itemSkeleton={{ hasPhoto: true, hasFigure: true, lineCount: 1 }}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <RequestCard
          summary={item}
          onPress={() => navigation.navigate('ShopCase', { submissionId: item.id })}
        />
      )}
      empty={
        <EmptyState icon={Inbox} title={t('inbox.empty.title')} message={t('inbox.empty.message')}>
          <Button
            variant="secondary"
            label={t('inbox.empty.action')}
            onPress={() => navigation.navigate('RepairerTabs', { screen: 'Jobs' })}
          />
        </EmptyState>
      }
    />
  );
}
