import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { colors } from '../../../theme/tokens';
import { getCurrentTotalCents } from '../../cases/domain/prices';
import { useCaseTexts } from '../data/use-case-texts';
import { CountdownBadge } from './countdown-badge';

export function StatusCard({ shopCase }: { readonly shopCase: Schemas['ShopCase'] }): ReactElement {
  const { t } = useTranslation(['shopCases', 'damage', 'common']);
  const { formatDistance, formatPrice } = useFormatter();
  const { explainStatus } = useCaseTexts();
  const { status, quote, responseDeadline } = shopCase.submission;
  return (
    <Card style={styles.card}>
      <Column gap="xs">
        <AppText variant="overline" color="accent" role="heading">
          {t(`statuses.${status}`)}
        </AppText>
        <Row wrap style={styles.price}>
          <AppText variant="figure" color="textOnDark">
            {formatPrice(getCurrentTotalCents(shopCase.submission))}
          </AppText>
          <AppText variant="secondary" color="textOnDarkSecondary">
            {t('common:inclTax')}
          </AppText>
        </Row>
        <AppText color="textOnDarkSecondary">
          {t(`damage:reasons.${shopCase.reason}`)} · {shopCase.city} ·{' '}
          {formatDistance(quote.distanceKm)}
        </AppText>
      </Column>
      {status === 'awaiting' ? (
        <CountdownBadge deadline={responseDeadline} />
      ) : (
        <AppText variant="bodyStrong" color="textOnDark" aria-live="polite">
          {explainStatus(shopCase)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surfaceDark, borderColor: colors.surfaceDark },
  price: { alignItems: 'baseline' },
});
