import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/button';
import { Row } from '../../../components/layout';
import { Notice } from '../../../components/notice';
import { createMailtoUrl } from '../../../core/device/create-mailto-url';
import { useOpenUrl } from '../../../core/device/use-open-url';

interface ContactButtonsProps {
  readonly phone: string;
  readonly email: string;
  readonly emailSubject: string;
}

/** Calls or emails a person. The caller shows `phone` and `email` as selectable text. */
export function ContactButtons({ phone, email, emailSubject }: ContactButtonsProps): ReactElement {
  const { t } = useTranslation('account');
  const { openUrl, hasFailed } = useOpenUrl();
  return (
    <>
      <Row>
        <Button
          compact
          variant="secondary"
          icon={Phone}
          label={t('contact.call')}
          style={styles.button}
          onPress={() => openUrl(`tel:${phone}`)}
        />
        <Button
          compact
          variant="secondary"
          icon={Mail}
          label={t('contact.email')}
          style={styles.button}
          onPress={() => openUrl(createMailtoUrl(email, emailSubject))}
        />
      </Row>
      {hasFailed && <Notice tone="warning" message={t('contact.failed')} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
