import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/app-text';
import { IconButton } from '../../../components/icon-button';
import { Column, Row } from '../../../components/layout';
import { ValueRow } from '../../../components/value-row';
import { useFormatter } from '../../../core/format/use-formatter';
import { useIsOnline } from '../../../core/query/use-is-online';
import { colors, radii, spacing } from '../../../theme/tokens';

interface ShareRowProps {
  readonly name: string;
  readonly amountCents: number;
  readonly totalCents: number;
  readonly onDrop: () => void;
}

export function ShareRow({ name, amountCents, totalCents, onDrop }: ShareRowProps): ReactElement {
  const { t } = useTranslation('quotes');
  const { formatAmount } = useFormatter();
  const isOnline = useIsOnline();
  return (
    <Row gap="xs" style={styles.row}>
      <Column gap="xs" fill>
        <ValueRow label={name} value={formatAmount(amountCents)} />
        {amountCents === 0 ? (
          <AppText variant="secondary">{t('shares.samePanel')}</AppText>
        ) : (
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(amountCents / totalCents) * 100}%` }]} />
          </View>
        )}
      </Column>
      <IconButton
        icon={CircleMinus}
        color="textSecondary"
        label={t('shares.drop', { name })}
        disabled={!isOnline}
        onPress={onDrop}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -spacing.sm },
  track: { height: 6, backgroundColor: colors.primaryTint, borderRadius: radii.pill },
  bar: { height: '100%', backgroundColor: colors.primary, borderRadius: radii.pill },
});
