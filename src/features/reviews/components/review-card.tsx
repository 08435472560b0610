import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { Stars } from './stars';

export function ReviewCard({ review }: { readonly review: Schemas['Review'] }): ReactElement {
  const { t } = useTranslation('reviews');
  const { formatMonthYear } = useFormatter();
  return (
    // A screen reader or a keyboard stops once on each review.
    <View accessible tabIndex={0}>
      <Card>
        <Row justify="space-between">
          <Column gap="none" fill>
            <AppText variant="bodyStrong">{review.authorName ?? t('anonymous')}</AppText>
            <AppText variant="secondary">{formatMonthYear(review.createdAt)}</AppText>
          </Column>
          <Stars value={review.stars} />
        </Row>
        {review.text !== '' && <AppText>{review.text}</AppText>}
      </Card>
    </View>
  );
}
