import Droplets from 'lucide-react-native/icons/droplets';
import Images from 'lucide-react-native/icons/images';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { PointRow } from '../../../components/point-row';
import { Section } from '../../../components/section';

const TIPS = [
  { name: 'light', icon: Sun },
  { name: 'surface', icon: Droplets },
  { name: 'shots', icon: Images },
] as const;

export function PhotoTips(): ReactElement {
  const { t } = useTranslation('estimate');
  return (
    <Section title={t('tips.title')}>
      <Card>
        {TIPS.map(({ name, icon }) => (
          <PointRow
            key={name}
            icon={icon}
            title={t(`tips.${name}.title`)}
            description={t(`tips.${name}.message`)}
          />
        ))}
      </Card>
    </Section>
  );
}
