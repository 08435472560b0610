import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../core/format/use-formatter';
import { colors, sizes } from '../theme/tokens';
import { AppText } from './app-text';
import { Row } from './layout';

interface RatingProps {
  readonly average: number | undefined;
  readonly count: number;
}

export function Rating({ average, count }: RatingProps): ReactElement {
  const { t } = useTranslation();
  const { formatRating } = useFormatter();
  if (average === undefined) {
    return (
      <AppText variant="secondaryStrong" color="primary">
        {t('rating.new')}
      </AppText>
    );
  }
  const rating = formatRating(average);
  return (
    <Row gap="xs" accessible role="img" aria-label={t('rating.label', { rating, count })}>
      <Star size={sizes.iconSmall} color={colors.warning} fill={colors.star} strokeWidth={1.5} />
      <AppText variant="secondaryStrong">{rating}</AppText>
      <AppText variant="secondary">({count})</AppText>
    </Row>
  );
}
