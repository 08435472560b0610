import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { ValueRow } from '../../../components/value-row';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { usePricePreview } from '../data/shop-queries';

const OTHER_REPAIRS = ['doorDentCents', 'windscreenCents'] as const;

interface PricePreviewCardProps {
  /** Undefined while a rate is missing or invalid. */
  readonly rates: Schemas['Rates'] | undefined;
}

export function PricePreviewCard({ rates }: PricePreviewCardProps): ReactElement {
  const { t } = useTranslation(['shop', 'common']);
  const { formatPrice } = useFormatter();
  const query = usePricePreview(rates);
  // Offline, the query would keep the prices of the previous rates.
  const isUnavailable = query.isPaused && (query.isPlaceholderData || query.isPending);
  const prices = rates && !isUnavailable ? query.data : undefined;

  function formatPreview(name: keyof Schemas['PricePreview']): string {
    return prices ? formatPrice(prices[name]) : '–';
  }

  function getCaption(): string {
    if (!rates) {
      return t('preview.incomplete');
    }
    return isUnavailable ? t('preview.offline') : t('preview.caption');
  }

  return (
    <Card dark label={t('preview.label')}>
      <Column gap="xs">
        <AppText variant="overline" color="accent">
          {t('preview.bumperRepaintCents')}
        </AppText>
        <Row wrap aria-live="polite" style={styles.price}>
          <AppText variant="figure" color="textOnDark">
            {formatPreview('bumperRepaintCents')}
          </AppText>
          <AppText variant="secondary" color="textOnDarkSecondary">
            {t('common:inclTax')}
          </AppText>
        </Row>
        {OTHER_REPAIRS.map((name) => (
          <ValueRow
            key={name}
            color="textOnDark"
            label={t(`preview.${name}`)}
            value={formatPreview(name)}
          />
        ))}
      </Column>
      {query.isLoadingError ? (
        <Button
          compact
          variant="onDarkSecondary"
          label={t('preview.retry')}
          onPress={() => void query.refetch()}
        />
      ) : (
        <AppText variant="secondary" color="textOnDarkSecondary">
          {getCaption()}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  price: { alignItems: 'baseline' },
});
