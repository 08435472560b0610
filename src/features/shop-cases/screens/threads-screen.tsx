import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/empty-state';
import { TabHeader } from '../../../components/header';
import { ListScreen } from '../../../components/list-screen';
import type { Schemas } from '../../../core/api/types';
import { InboxButton } from '../components/inbox-button';
import { ThreadCard } from '../components/thread-card';
import { useThreads } from '../data/shop-case-queries';
import { useCaseTexts } from '../data/use-case-texts';

export function ThreadsScreen(): ReactElement {
  const { t } = useTranslation(['shopCases', 'common']);
  const navigation = useNavigation();
  const { formatDriver } = useCaseTexts();
  const threadsQuery = useThreads();

  function openThread({ case: { id, customerName, city }, isOpen }: Schemas['Thread']): void {
    navigation.navigate('Thread', {
      submissionId: id,
      title: formatDriver(customerName, city),
      isOpen,
    });
  }

  return (
    <ListScreen
      query={threadsQuery}
      header={<TabHeader title={t('common:tabs.threads')} />}
      keyExtractor={(thread) => thread.case.id}
      renderItem={({ item }) => <ThreadCard thread={item} onPress={() => openThread(item)} />}
      empty={
        <EmptyState
          icon={MessageCircle}
          title={t('threads.empty.title')}
          message={t('threads.empty.message')}
        >
          <InboxButton />
        </EmptyState>
      }
    />
  );
}
