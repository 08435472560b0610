import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { EmptyState } from '../../../components/empty-state';
import { TabHeader } from '../../../components/header';
import { ListScreen } from '../../../components/list-screen';
import type { Schemas } from '../../../core/api/types';
import { QueueCard } from '../components/queue-card';
import { QueueFilters } from '../components/queue-filters';
import { useCuratedShops } from '../data/approval-queries';
import { useSearchTerm } from '../data/use-search-term';

export function ApprovalQueueScreen(): ReactElement {
  const { t } = useTranslation(['curation', 'common']);
  const navigation = useNavigation();
  const [status, setStatus] = useState<Schemas['RepairerStatus']>('pending');
  const [searchText, setSearchText] = useState('');
  const searchTerm = useSearchTerm(searchText);
  const shopsQuery = useCuratedShops(status, searchTerm);
  const otherStatus = status === 'pending' ? 'approved' : 'pending';

  return (
    <ListScreen
      query={shopsQuery}
      header={<TabHeader title={t('common:tabs.approvalQueue')} subtitle={t('queue.subtitle')} />}
      listHeader={
        <QueueFilters
          status={status}
          searchText={searchText}
          onStatusChange={setStatus}
          onSearchTextChange={setSearchText}
        />
      }
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <QueueCard
          summary={item}
          onPress={() => navigation.navigate('CuratedShop', { repairerId: item.id })}
        />
      )}
      empty={
        searchTerm ? (
          <EmptyState
            icon={Search}
            title={t('queue.noMatch.title')}
            message={t('queue.noMatch.message')}
          >
            <Button
              variant="secondary"
              label={t('queue.noMatch.action')}
              onPress={() => setSearchText('')}
            />
          </EmptyState>
        ) : (
          <EmptyState
            icon={ClipboardCheck}
            title={t(`queue.empty.${status}.title`)}
            message={t(`queue.empty.${status}.message`)}
          >
            <Button
              variant="secondary"
              label={t(`queue.show.${otherStatus}`)}
              onPress={() => setStatus(otherStatus)}
            />
          </EmptyState>
        )
      }
    />
  );
}
