import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../core/format/use-formatter';
import { useIsOnline } from '../core/query/use-is-online';
import { Banner } from './banner';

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
  return isOnline ? (
    <Banner icon={RefreshCw} message={t('refreshFailed', { dateTime })} />
  ) : (
    <Banner icon={WifiOff} message={offlineMessage} />
  );
}
