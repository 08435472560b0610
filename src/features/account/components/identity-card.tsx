import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Avatar } from '../../../components/avatar';
import { Badge } from '../../../components/badge';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import { sizes } from '../../../theme/tokens';
import { WelcomeCard } from './welcome-card';

export function GuestCard(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <WelcomeCard title={t('guest.title')} message={t('guest.message')}>
      <Button
        variant="onDark"
        label={t('signIn.title')}
        onPress={() => navigation.navigate('SignIn')}
      />
      <Button
        variant="onDarkSecondary"
        label={t('signUp.title')}
        onPress={() => navigation.navigate('SignUp', { role: 'driver' })}
      />
    </WelcomeCard>
  );
}

export function UserCard({ user }: { readonly user: Schemas['User'] }): ReactElement {
  const { t } = useTranslation('account');
  return (
    <Card>
      <Row gap="md">
        <Avatar name={user.name} size={sizes.button} />
        <Column gap="none" fill>
          <Row wrap>
            <AppText variant="bodyStrong">{user.name}</AppText>
            {user.role !== 'driver' && <Badge tone="info" label={t(`roles.${user.role}`)} />}
          </Row>
          <AppText variant="secondary">{user.email}</AppText>
        </Column>
      </Row>
    </Card>
  );
}
