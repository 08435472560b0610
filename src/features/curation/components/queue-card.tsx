import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Avatar } from '../../../components/avatar';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { colors, sizes } from '../../../theme/tokens';
import { formatSiret } from '../../shop/domain/siret';

interface QueueCardProps {
  readonly summary: Schemas['CuratedShopSummary'];
  readonly onPress: () => void;
}

export function QueueCard({ summary, onPress }: QueueCardProps): ReactElement {
  const { t } = useTranslation(['curation', 'shop']);
  const { formatDayMonthYear } = useFormatter();
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar name={summary.businessName} />
        <Column gap="none" fill>
          <AppText variant="bodyStrong">{summary.businessName}</AppText>
          <AppText variant="secondary">
            {summary.postcode} {summary.city}
          </AppText>
          <AppText variant="secondary">
            {t('shop:siretValue', { siret: formatSiret(summary.regNumber) })}
          </AppText>
          <AppText variant="secondaryStrong" color="primary">
            {t(`queue.since.${summary.status}`, {
              date: formatDayMonthYear(summary.statusChangedAt),
            })}
          </AppText>
        </Column>
        <ChevronRight size={sizes.icon} color={colors.textSecondary} />
      </Row>
    </Card>
  );
}
