import Package from 'lucide-react-native/icons/package';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/badge';
import { Row } from '../../../components/layout';
import { WindscreenIcon } from '../../../components/windscreen-icon';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';

interface WorkBadgesProps {
  readonly assessment: Schemas['Assessment'];
}

/** The hours and parts that a damage needs. */
export function WorkBadges({ assessment }: WorkBadgesProps): ReactElement {
  const { t } = useTranslation('damage');
  const { formatHours } = useFormatter();
  const labour = [
    { kind: 'bodywork', icon: Wrench, hours: assessment.laborHours },
    { kind: 'paint', icon: Paintbrush, hours: assessment.paintHours },
    { kind: 'glass', icon: WindscreenIcon, hours: assessment.glassHours },
  ] as const;

  return (
    <Row wrap gap="xs">
      {labour
        .filter(({ hours }) => hours > 0)
        .map(({ kind, icon, hours }) => (
          <Badge key={kind} icon={icon} label={t(`work.${kind}`, { hours: formatHours(hours) })} />
        ))}
      {assessment.parts.map(({ name }) => (
        <Badge key={name} icon={Package} label={t(`parts.${name}`)} />
      ))}
      {assessment.parts.length === 0 && <Badge label={t('work.noParts')} />}
    </Row>
  );
}
