import Camera from 'lucide-react-native/icons/camera';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { IconTile } from '../../../components/icon-tile';
import { Column, Row } from '../../../components/layout';
import { Section } from '../../../components/section';

const STEPS = [
  { name: 'photograph', icon: Camera },
  { name: 'compare', icon: ReceiptEuro },
  { name: 'choose', icon: ShieldCheck },
] as const;

export function HowItWorks(): ReactElement {
  const { t } = useTranslation('home');
  return (
    <Section title={t('howItWorks')}>
      <Card>
        {STEPS.map(({ name, icon }) => (
          <Row key={name} gap="md">
            <IconTile icon={icon} />
            <Column gap="none" fill>
              <AppText variant="bodyStrong">{t(`steps.${name}.title`)}</AppText>
              <AppText variant="secondary">{t(`steps.${name}.message`)}</AppText>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
