import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { colors, sizes } from '../../../theme/tokens';

export function RatingSummary({
  repairer,
}: {
  readonly repairer: Schemas['RepairerSummary'];
}): ReactElement {
  const { t } = useTranslation('reviews');
  const { formatRating } = useFormatter();
  const { businessName, ratingAvg, ratingCount } = repairer;
  return (
    <Card dark>
      <Row accessible gap="lg">
        {ratingAvg !== undefined && (
          <Row gap="xs">
            <Star size={sizes.iconLarge} color={colors.star} fill={colors.star} />
            <AppText variant="figure" color="textOnDark">
              {formatRating(ratingAvg)}
            </AppText>
          </Row>
        )}
        <Column gap="none" fill>
          <AppText variant="heading" color="textOnDark">
            {businessName}
          </AppText>
          <AppText variant="secondary" color="textOnDarkSecondary">
            {t('count', { count: ratingCount })}
          </AppText>
        </Column>
      </Row>
      <Row>
        <BadgeCheck size={sizes.icon} color={colors.accent} />
        <AppText variant="secondary" color="textOnDarkSecondary">
          {t('verified')}
        </AppText>
      </Row>
    </Card>
  );
}
