import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Column } from '../../../components/layout';
import { colors, radii, spacing } from '../../../theme/tokens';
import { useShop } from '../data/shop-queries';
import { getShopIssue, type ShopIssue } from '../domain/shop-status';
import { ShopSupportButton } from './shop-support-button';

/** Says why drivers cannot book the shop and what to do next. Renders nothing when they can. */
export function ShopIssueCard(): ReactElement | null {
  const { t } = useTranslation('shop');
  const navigation = useNavigation();
  const shop = useShop().data;
  const issue = shop && getShopIssue(shop);
  if (!issue) {
    return null;
  }

  const actions: Record<ShopIssue, () => void> = {
    pending: () => navigation.navigate('WeeklyTemplate'),
    rejected: () => navigation.navigate('ShopProfile'),
    suspended: () => navigation.navigate('RepairerTabs', { screen: 'Jobs' }),
    no_template: () => navigation.navigate('WeeklyTemplate'),
  };
  const isWaitingOnly = issue === 'pending' && shop.hasTemplate;

  return (
    <Card dark>
      <Column gap="xs" aria-live="polite">
        <AppText variant="overline" color="accent">
          {t(`issues.${issue}.overline`)}
        </AppText>
        <AppText variant="title" color="textOnDark" role="heading">
          {t(`issues.${issue}.title`)}
        </AppText>
        <AppText color="textOnDarkSecondary">
          {isWaitingOnly ? t('issues.pending.readyMessage') : t(`issues.${issue}.message`)}
        </AppText>
      </Column>
      {shop.statusNote && (
        <Column gap="none" style={styles.note}>
          <AppText variant="secondaryStrong" color="accent">
            {t('issues.noteTitle')}
          </AppText>
          <AppText color="textOnDark">{shop.statusNote}</AppText>
        </Column>
      )}
      {!isWaitingOnly && (
        <Button variant="onDark" label={t(`issues.${issue}.action`)} onPress={actions[issue]} />
      )}
      {(issue === 'rejected' || issue === 'suspended') && (
        <ShopSupportButton variant="onDarkSecondary" identity={shop} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: {
    padding: spacing.md,
    backgroundColor: colors.surfaceDarkRaised,
    borderRadius: radii.field,
  },
});
