import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/icon-button';

/** A header button that opens the repairer's account, whatever the status of the shop. */
export function AccountButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={UserRound}
      label={t('tabs.account')}
      onPress={() => navigation.navigate('RepairerAccount')}
    />
  );
}
