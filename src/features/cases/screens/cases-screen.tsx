import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { EmptyState } from '../../../components/empty-state';
import { TabHeader } from '../../../components/header';
import { ListScreen } from '../../../components/list-screen';
import { useUser } from '../../../core/session/use-user';
import { NewEstimateButton } from '../../estimate/components/new-estimate-button';
import { CaseCard } from '../components/case-card';
import { useCases } from '../data/case-queries';
import { isOpenStatus } from '../domain/case-status';

export function CasesScreen(): ReactElement {
  const { t } = useTranslation(['cases', 'common']);
  const navigation = useNavigation();
  const isGuest = !useUser();
  const casesQuery = useCases();

  return (
    <ListScreen
      header={<TabHeader title={t('common:tabs.cases')} />}
      query={casesQuery}
      keyExtractor={({ id }) => id}
      getSectionTitle={({ status }) => t(isOpenStatus(status) ? 'groups.open' : 'groups.closed')}
      renderItem={({ item }) => <CaseCard summary={item} />}
      empty={
        <EmptyState icon={FolderOpen} title={t('empty.title')} message={t('empty.message')}>
          <NewEstimateButton />
          {isGuest && (
            <Button
              variant="ghost"
              label={t('empty.signIn')}
              onPress={() => navigation.navigate('SignIn')}
            />
          )}
        </EmptyState>
      }
    />
  );
}
