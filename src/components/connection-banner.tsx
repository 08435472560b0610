import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../core/format/use-formatter';
import { useIsOnline } from '../core/query/use-is-online';
import { colors, sizes, spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { Row } from './layout';

/** The parts of a TanStack query result that a screen's frame needs. */
export interface ScreenQuery {
  readonly dataUpdatedAt: number;
  readonly isRefetchError: boolean;
  refetch(): Promise<unknown>;
}

/** Says that the phone is offline or that a refresh failed, with the age of the data on screen. */
export function ConnectionBanner({ query }: { readonly query?: ScreenQuery }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const isOnline = useIsOnline();
  if (isOnline && !query?.isRefetchError) {
    return null;
  }

  const dateTime = query?.dataUpdatedAt ? formatDateTime(query.dataUpdatedAt) : undefined;
  const offlineMessage = dateTime ? t('offline.bannerWithAge', { dateTime }) : t('offline.banner');
  const Icon = isOnline ? RefreshCw : WifiOff;
  return (
    <Row role="alert" aria-live="polite" style={styles.banner}>
      <Icon size={sizes.iconSmall} color={colors.warning} />
      <AppText variant="secondaryStrong" color="warning">
        {isOnline ? t('refreshFailed', { dateTime }) : offlineMessage}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningTint,
  },
});
