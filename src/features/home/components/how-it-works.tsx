import Camera from 'lucide-react-native/icons/camera';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { PointRow } from '../../../components/point-row';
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
          <PointRow
            key={name}
            icon={icon}
            title={t(`steps.${name}.title`)}
            description={t(`steps.${name}.message`)}
          />
        ))}
      </Card>
    </Section>
  );
}
