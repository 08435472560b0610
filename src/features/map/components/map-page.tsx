import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Column } from '../../../components/layout';
import { useServices } from '../../../core/services';
import type { WebPageHandle } from '../../../platform/platform';
import { colors } from '../../../theme/tokens';
import { loadMapPage } from '../data/load-map-page';
import { parsePageMessage } from '../domain/parse-page-message';
import type { MapState } from '../domain/protocol';

export const PAGE_LOAD_TIMEOUT_MS = 15_000;

interface MapPageProps {
  /** Undefined while the results load. The page stays mounted, under the loading state. */
  readonly state: MapState | undefined;
  readonly onPinPress: (pinId: string) => void;
  readonly onError: () => void;
}

export function MapPage({ state, onPinPress, onError }: MapPageProps): ReactElement {
  const { t } = useTranslation('map');
  const { WebPage } = useServices().platform.views;
  const pageRef = useRef<WebPageHandle>(null);
  // A page that the system reloads reports `ready` again, and needs the state again.
  const [loadCount, setLoadCount] = useState(0);
  const [isRendered, setIsRendered] = useState(false);
  // A refetch with equal results gives an equal string, so it keeps the user's view.
  const serializedState = state && JSON.stringify(state);
  const isLoading = !isRendered || !state;

  useEffect(() => {
    if (loadCount > 0 && serializedState) {
      pageRef.current?.postMessage(serializedState);
    }
  }, [loadCount, serializedState]);

  const reportTimeout = useEffectEvent(onError);
  useEffect(() => {
    if (loadCount > 0) {
      return undefined;
    }
    const timeoutId = setTimeout(() => reportTimeout(), PAGE_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [loadCount]);

  function handleMessage(text: string): void {
    const message = parsePageMessage(text);
    switch (message?.type) {
      case 'ready':
        return setLoadCount((count) => count + 1);
      case 'rendered':
        return setIsRendered(true);
      case 'pinPress':
        return onPinPress(message.pinId);
      case 'error':
        return onError();
    }
  }

  return (
    <Column fill>
      <Column fill aria-hidden={isLoading}>
        <WebPage
          ref={pageRef}
          html={loadMapPage()}
          label={t('label')}
          onMessage={handleMessage}
          onError={onError}
        />
      </Column>
      {isLoading && (
        <View accessible role="progressbar" aria-label={t('loading')} style={styles.overlay}>
          <Column align="center">
            <ActivityIndicator aria-hidden size="large" color={colors.primary} />
            <AppText variant="secondaryStrong">{t('loading')}</AppText>
          </Column>
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    backgroundColor: colors.background,
    opacity: 0.9,
  },
});
