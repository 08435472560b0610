import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';

export function InboxButton(): ReactElement {
  const { t } = useTranslation('shopCases');
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      label={t('openInbox')}
      onPress={() => navigation.navigate('RepairerTabs', { screen: 'Inbox' })}
    />
  );
}
