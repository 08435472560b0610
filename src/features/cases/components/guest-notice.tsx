import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Notice } from '../../../components/notice';
import { useFormatter } from '../../../core/format/use-formatter';

/** Tells a guest when the request expires, and offers the account that keeps it. */
export function GuestNotice({ expiresAt }: { readonly expiresAt: string }): ReactElement {
  const { t } = useTranslation('cases');
  const { formatLongDate } = useFormatter();
  const navigation = useNavigation();
  return (
    <Notice message={t('guest.expiry', { date: formatLongDate(expiresAt) })}>
      <Button
        compact
        variant="secondary"
        label={t('guest.signUp')}
        onPress={() => navigation.navigate('SignUp', { role: 'driver' })}
      />
    </Notice>
  );
}
