import { useNavigation } from '@react-navigation/native';
import Car from 'lucide-react-native/icons/car';
import KeyRound from 'lucide-react-native/icons/key-round';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader, TabHeader } from '../../../components/header';
import { IconTile } from '../../../components/icon-tile';
import { LinkCard } from '../../../components/link-card';
import { Menu, MenuRow } from '../../../components/menu';
import { Notice } from '../../../components/notice';
import { Screen } from '../../../components/screen';
import { useSession } from '../../../core/session/use-session';
import { GuestCard, UserCard } from '../components/identity-card';
import { INFORMATION_TOPICS } from '../components/information-topics';
import { LanguageRow } from '../components/language-row';
import { RemoveRequestsRow } from '../components/remove-requests-row';
import { SignOutButton } from '../components/sign-out-button';
import { SupportButton } from '../components/support-button';
import { TrainingRow } from '../components/training-row';
import { useUserRefresh } from '../data/use-user-refresh';

const TOPICS = ['ranking', 'privacy', 'credits'] as const;

export function AccountScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const { account, endReason } = useSession();
  const user = account?.user;
  // A repairer has no Account tab, and opens this screen from the shop.
  const Header = user?.role === 'repairer' ? StackHeader : TabHeader;
  useUserRefresh();

  return (
    <Screen header={<Header title={t('common:tabs.account')} />}>
      {endReason && endReason !== 'expired' && (
        <Notice tone="success" message={t(`endReasons.${endReason}`)} />
      )}
      {user ? <UserCard user={user} /> : <GuestCard />}
      {!user && (
        <LinkCard
          leading={<IconTile icon={Store} />}
          title={t('guest.repairerTitle')}
          description={t('guest.repairerMessage')}
          onPress={() => navigation.navigate('SignUp', { role: 'repairer' })}
        />
      )}
      <Menu title={t('menus.settings')}>
        {user && (
          <MenuRow
            icon={UserRound}
            label={t('profile.title')}
            onPress={() => navigation.navigate('Profile')}
          />
        )}
        {user?.role === 'driver' && (
          <MenuRow
            icon={Car}
            label={t('vehicles.title')}
            onPress={() => navigation.navigate('Vehicles')}
          />
        )}
        {user && (
          <MenuRow
            icon={KeyRound}
            label={t('passwordChange.title')}
            onPress={() => navigation.navigate('PasswordChange')}
          />
        )}
        <LanguageRow />
      </Menu>
      <Menu title={t('menus.information')}>
        {TOPICS.map((topic) => (
          <MenuRow
            key={topic}
            icon={INFORMATION_TOPICS[topic].icon}
            label={t(`information.${topic}.title`)}
            onPress={() => navigation.navigate('Information', { topic })}
          />
        ))}
      </Menu>
      <Menu title={t('menus.data')}>
        {user?.role === 'driver' && <TrainingRow isAllowed={user.allowsTraining} />}
        {user ? (
          <MenuRow
            destructive
            icon={Trash}
            label={t('deletion.title')}
            onPress={() => navigation.navigate('AccountDeletion')}
          />
        ) : (
          <RemoveRequestsRow />
        )}
      </Menu>
      {user && <SignOutButton />}
      <SupportButton variant="ghost" subject={t('support.subject')} />
    </Screen>
  );
}
